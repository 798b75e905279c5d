from apps.tours.tests.factories import TourFactory
from tests.production.golfers import create_registered_token
from tests.production.stack import Server


def test_a_dump_restores_into_a_working_server(stack, server):
    tour = TourFactory()
    token = create_registered_token(tour)
    invoice_path = f"/tours/{tour.id}/invoice"
    expected_invoice = server.call_api("GET", invoice_path, token=token).raise_for_status().json()
    dump_path = stack.directory / "karwan.dump"

    stack.postgresql.run_client("pg_dump", "--format=custom", f"--file={dump_path}", "karwan")
    stack.postgresql.run_client("createdb", "restored")
    stack.postgresql.run_client("pg_restore", "--single-transaction", "--dbname=restored", dump_path)
    restored_server = Server(
        stack, "restored-server", WEB_CONCURRENCY="1", DATABASE_URL=stack.postgresql.get_url("restored")
    )
    restored_server.wait_until_ready()

    assert restored_server.call_api("GET", invoice_path, token=token).json() == expected_invoice
