"""Development settings, sample data and stand-ins. Production code imports nothing from here."""
