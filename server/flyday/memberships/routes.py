from apiflask import APIBlueprint

blueprint = APIBlueprint("memberships", __name__)
