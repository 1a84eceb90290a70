from apiflask import APIBlueprint

blueprint = APIBlueprint("absences", __name__)
