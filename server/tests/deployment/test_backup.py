import shutil

from dev.sample_papers import build_sample_pdf
from tests.deployment.consistency import find_violations
from tests.deployment.processes import find_postgres_program
from tests.support.answers import ask_question
from tests.support.api import add_document


async def test_restored_backup_serves_the_library_again(cluster):
    await cluster.start()
    client = await cluster.sign_in()
    pdf = build_sample_pdf("nap-recall")
    document = await add_document(client, pdf)
    dump_path, files_path = cluster.directory / "pincite.dump", cluster.directory / "files-backup"
    database_option = f"--dbname={cluster.database_url}"
    await cluster.run_program(
        [find_postgres_program("pg_dump"), "--format=custom", "-f", dump_path, database_option]
    )
    shutil.copytree(cluster.storage_directory, files_path)

    for server in cluster.servers.values():
        server.kill()
    shutil.rmtree(cluster.directory / "postgres")
    shutil.rmtree(cluster.storage_directory)
    await cluster.start_databases()
    await cluster.run_program([find_postgres_program("pg_restore"), database_option, dump_path])
    shutil.copytree(files_path, cluster.storage_directory)
    for name in ("api-0", "answers-0", "indexing-0"):
        cluster.servers[name].start()
    await cluster.wait_until_ready()

    assert (await client.get(f"/documents/{document['id']}/file")).content == pdf
    assert (await ask_question(client, "How many participants took part in the trial?"))[
        "citations"
    ]
    assert await find_violations(cluster) == []
