FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 SERVER_HOST=0.0.0.0 SERVER_PORT=8000
WORKDIR /app

COPY requirements.lock ./
RUN pip install --no-cache-dir --requirement requirements.lock

# pyproject.toml holds Alembic's configuration.
COPY pyproject.toml ./
COPY migrations migrations
COPY afterlisten afterlisten

RUN useradd --uid 10001 --create-home afterlisten
USER 10001

EXPOSE 8000
HEALTHCHECK --start-period=30s \
  CMD python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:$SERVER_PORT/health')"
CMD ["python", "-m", "afterlisten"]
