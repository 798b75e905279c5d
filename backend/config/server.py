"""Runs the HTTP and WebSocket server in production: `python -m config.server`."""

import os

import uvicorn

if __name__ == "__main__":
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("HOST", "127.0.0.1"),
        port=int(os.environ.get("PORT", "8000")),
        workers=int(os.environ.get("WEB_CONCURRENCY", "2")),
        lifespan="off",
        # Django configures logging, writes the access log and reads the proxy's headers.
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        # A socket receives one short message and sends tiny ones, so compression would only cost memory.
        ws_max_size=4096,
        ws_per_message_deflate=False,
        # Longer than the proxy keeps an idle connection, so that it never reuses a closing one.
        timeout_keep_alive=130,
        timeout_graceful_shutdown=20,
        # A worker that is still importing on a busy machine must not be restarted as hung.
        timeout_worker_healthcheck=30,
    )
