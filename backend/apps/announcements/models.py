from django.db import models

from apps.accounts.models import User
from apps.common.models import BaseModel
from apps.tours.models import Tour


class Announcement(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="announcements")
    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    text = models.TextField()

    class Meta:
        ordering = ["-created_at"]
