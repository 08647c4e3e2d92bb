"""Plans, credit balances and their ledger."""
