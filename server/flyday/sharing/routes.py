from apiflask import APIBlueprint

blueprint = APIBlueprint("sharing", __name__)
