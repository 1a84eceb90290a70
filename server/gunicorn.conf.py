"""gunicorn reads this file from its working directory."""

wsgi_app = "flyday.wsgi:app"
# An open socket holds a connection, which in a threaded worker is a whole thread.
worker_class = "gevent"
worker_connections = 5000
