from apiflask import APIBlueprint

blueprint = APIBlueprint("planner", __name__)
