"""A stand-in for the feed's HTTP API, on loopback, with switches for its failures."""
