class FeedError(Exception):
    """A feed file is unavailable or invalid. The message names the file and the cause."""
