from django.contrib.postgres.fields import ArrayField
from django.db import models

SNAPSHOT_DIRECTORY = "snapshots"


class ImportRun(models.Model):
    class Status(models.TextChoices):
        RUNNING = "running"
        SUCCEEDED = "succeeded"
        FAILED = "failed"

    status = models.CharField(choices=Status, default=Status.RUNNING)
    is_sample = models.BooleanField(default=False)
    started_at = models.DateTimeField(auto_now_add=True)
    finished_at = models.DateTimeField(null=True, blank=True)
    version = models.CharField(blank=True, help_text="The version that was current afterwards.")
    row_counts = models.JSONField(default=dict, blank=True)
    warnings = ArrayField(models.TextField(), default=list, blank=True)
    error = models.TextField(blank=True)

    class Meta:
        ordering = ("-id",)

    def __str__(self) -> str:
        return f"Import {self.pk} ({self.status})"


class Snapshot(models.Model):
    """A published `GET /timetable` body. The first row in the default order is the current one."""

    version = models.CharField(help_text="Digest of the content.")
    file = models.FileField(upload_to=SNAPSHOT_DIRECTORY, help_text="Gzip-compressed JSON.")
    uncompressed_bytes = models.PositiveIntegerField()
    start_date = models.DateField()
    is_sample = models.BooleanField(default=False)
    published_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ("-id",)

    def __str__(self) -> str:
        return self.version
