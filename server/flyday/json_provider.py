from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class ResponseJsonProvider(DefaultJSONProvider):
    """Encodes responses with pydantic's serializer, which is faster than the json module."""

    def response(self, *args: object, **kwargs: object) -> Response:
        [body] = args or [kwargs]
        return Response(to_json(body), mimetype=self.mimetype)
