FROM python:3.11-slim AS builder

RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim

ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 HOST=0.0.0.0
WORKDIR /app
COPY --from=builder /app/.venv .venv
COPY manage.py ./
COPY config config
COPY apps apps
RUN python -m compileall -q apps config && useradd --system karwan
USER karwan

EXPOSE 8000
CMD ["python", "-m", "config.server"]
