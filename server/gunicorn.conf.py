"""gunicorn reads this file from its working directory."""

wsgi_app = "flyday.wsgi:app"
# An open socket holds a connection, which in a threaded worker is a whole thread.
worker_class = "gevent"
worker_connections = 5000
# An open socket never finishes, so stopping a worker always takes this many seconds.
graceful_timeout = 5
