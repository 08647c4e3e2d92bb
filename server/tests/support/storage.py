async def list_stored_keys(context):
    return [key async for batch in context.storage.list_files() for key in batch]
