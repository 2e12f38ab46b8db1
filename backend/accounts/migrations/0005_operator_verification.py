from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0004_expired_devices"),
    ]

    operations = [
        migrations.AddField(
            model_name="user",
            name="is_operator_verified",
            field=models.BooleanField(db_default=False, default=False, editable=False),
        ),
    ]
