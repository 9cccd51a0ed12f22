"""Uploaded listening histories."""
