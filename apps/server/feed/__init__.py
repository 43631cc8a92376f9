"""Reads the open-data format of the railway operators, from a directory or over HTTP."""
