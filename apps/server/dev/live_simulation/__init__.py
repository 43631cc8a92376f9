"""Invented delays, cancellations, platforms and alerts for the TRA trains in the database."""
