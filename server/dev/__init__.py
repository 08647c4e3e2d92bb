"""The development entry point, its stand-ins and its sample library."""
