"""Activity entries and reports."""
