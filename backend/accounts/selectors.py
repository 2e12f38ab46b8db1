from django.apps import apps

from accounts.models import CrewGroup
from core.models import AudienceModel


def is_group_in_audience(*, group: CrewGroup) -> bool:
    return any(
        model._default_manager.filter(crew_groups=group).exists()
        for model in apps.get_models()
        if issubclass(model, AudienceModel)
    )
