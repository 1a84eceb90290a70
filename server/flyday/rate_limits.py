from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# Sized for a whole camp behind one address.
PER_ADDRESS_LIMIT = "5000 per hour"

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)
