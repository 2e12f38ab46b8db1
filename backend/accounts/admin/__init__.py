from django.contrib import admin
from django.contrib.auth.models import Group
from django_otp.plugins.otp_totp.admin import TOTPDevice

from accounts.admin import approvals, devices, organizations, users  # noqa: F401

# Libraries register these pages, which would show the rows of every organization.
admin.site.unregister([Group, TOTPDevice])
