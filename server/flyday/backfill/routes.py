from apiflask import APIBlueprint

blueprint = APIBlueprint("backfill", __name__)
