"""The change cursor and the batch writes that devices synchronize with."""
