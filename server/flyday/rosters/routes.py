from apiflask import APIBlueprint

blueprint = APIBlueprint("rosters", __name__)
