"""Threads, their messages, and the runs that generate and stream answers."""
