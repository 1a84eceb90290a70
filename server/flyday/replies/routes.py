from apiflask import APIBlueprint

blueprint = APIBlueprint("replies", __name__)
