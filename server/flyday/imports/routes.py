from apiflask import APIBlueprint

blueprint = APIBlueprint("imports", __name__)
