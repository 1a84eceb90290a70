from apiflask import APIBlueprint

blueprint = APIBlueprint("attendance", __name__)
