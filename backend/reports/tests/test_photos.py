import hashlib
import io
import re
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image, ImageCms

from accounts.tests.factories import UserFactory
from core.images import MAX_UPLOAD_BYTE_COUNT, encode_photo
from core.tests.clients import create_api_client, get_error, read_streaming_content
from reports.models import Attachment, ReportStatus
from reports.tests.factories import add_photo, build_upload, set_status
from reports.tests.requests import list_reports, post_photo

IMAGE_FORMATS = ["JPEG", "PNG", "HEIF", "WEBP"]
OWNER_NAME = "Maya Okafor"
ROTATE_CLOCKWISE = 6


def build_camera_upload(image_format):
    """A landscape image, black on the left, whose orientation tag turns that side to the top."""
    image = Image.new("RGB", (128, 64), "white")
    image.paste("black", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Artist] = OWNER_NAME
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (53.0, 25.0, 17.0)
    return build_upload(
        image,
        image_format,
        exif=exif.tobytes(),
        comment=OWNER_NAME,
        xmp=f"<creator>{OWNER_NAME}</creator>".encode(),
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )


def encode_and_open(upload):
    return Image.open(io.BytesIO(encode_photo(upload).content))


def get_photo_url(report, key):
    return f"/api/v1/reports/{report.id}/attachments/{key}"


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_encode_photo_applies_the_orientation(image_format):
    image = encode_and_open(build_camera_upload(image_format)).convert("L")

    assert image.size == (64, 128)
    assert image.getpixel((32, 16)) < 20 < 235 < image.getpixel((32, 112))


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_encode_photo_writes_no_metadata(image_format):
    image = encode_and_open(build_camera_upload(image_format))

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_encode_photo_scales_to_the_stored_size():
    assert encode_and_open(build_upload(Image.new("RGB", (5120, 100)))).size == (2560, 50)


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P", "1", "I;16"])
def test_encode_photo_scales_a_png_of_any_mode(mode):
    assert encode_and_open(build_upload(Image.new(mode, (3200, 100)), "PNG")).size == (2560, 80)


@pytest.mark.parametrize("mode", ["RGBA", "L"])
def test_encode_photo_reads_a_heic_of_odd_width(mode):
    image = encode_and_open(build_upload(Image.new(mode, (67, 65), "white"), "HEIF"))

    assert (image.size, image.getpixel((66, 64))) == ((67, 65), (255, 255, 255))


def test_encode_photo_keeps_the_pixels_of_a_small_png():
    source = Image.linear_gradient("L").convert("RGB")

    photo = encode_photo(build_upload(source, "PNG"), keep_png=True)

    assert Image.open(io.BytesIO(photo.content)).tobytes() == source.tobytes()


def test_webp_has_the_pixel_limit_of_the_other_formats():
    upload = build_upload(Image.new("RGB", (5001, 5000)), "WEBP", lossless=True, method=0)

    assert encode_photo(upload).width == 2560


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("I;16", 32896, "PNG", 128),
        ("P", (128, 128, 128), "PNG", 128),
        ("I;16", 32896, "HEIF", 128),
        # Half black ink, through a press profile.
        ("CMYK", (0, 0, 0, 127), "JPEG", 137),
    ],
)
def test_encode_photo_keeps_the_brightness_of_other_modes(
    mode, color, image_format, expected_level
):
    image = encode_and_open(build_upload(Image.new(mode, (8, 8), color), image_format))

    assert image.convert("L").getpixel((4, 4)) == pytest.approx(expected_level, abs=2)


def test_uploaded_photo_downloads_with_its_listed_hash(api_client, draft):
    key = post_photo(api_client, draft.id).json()["key"]

    content = read_streaming_content(api_client.get(get_photo_url(draft, key)))

    [attachment] = list_reports(api_client)[0]["attachments"]
    assert attachment == {
        "key": key,
        "width": 40,
        "height": 20,
        "byteCount": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
    }


def test_stored_name_is_random(api_client, draft):
    key = uuid4()
    post_photo(api_client, draft.id, key, build_upload(name=f"{OWNER_NAME}.jpg"))

    name = re.fullmatch(r"reports/([0-9a-f]{32})\.jpg", Attachment.objects.get().file_name)[1]

    assert name not in (key.hex, draft.id.hex, draft.reporter_id.hex)


@pytest.mark.parametrize("status", [ReportStatus.DRAFT, ReportStatus.SUBMITTED])
def test_replayed_upload_stores_nothing_twice(api_client, draft, status):
    key = add_photo(draft)
    set_status(draft, status)

    assert post_photo(api_client, draft.id, key).status_code == 200
    assert len(default_storage.listdir("reports")[1]) == 1


@pytest.mark.parametrize("is_uploaded_first", [True, False])
def test_late_upload_does_not_restore_a_removed_photo(api_client, draft, is_uploaded_first):
    key = add_photo(draft) if is_uploaded_first else uuid4()
    api_client.delete(get_photo_url(draft, key))

    assert post_photo(api_client, draft.id, key).status_code == 200
    assert list_reports(api_client)[0]["attachments"] == []


def test_sixth_photo_is_refused(api_client, draft):
    for _ in range(5):
        add_photo(draft)

    assert get_error(post_photo(api_client, draft.id)) == (400, "too_many_photos")


def test_removed_photo_does_not_count_toward_the_limit(api_client, draft):
    keys = [add_photo(draft) for _ in range(5)]
    api_client.delete(get_photo_url(draft, keys[0]))

    assert post_photo(api_client, draft.id).status_code == 201


def test_submitted_report_takes_no_photo(api_client, report):
    assert get_error(post_photo(api_client, report.id)) == (409, "report_submitted")


def test_submitted_report_keeps_its_photo(api_client, draft):
    key = add_photo(draft)
    set_status(draft, ReportStatus.SUBMITTED)

    assert get_error(api_client.delete(get_photo_url(draft, key))) == (409, "report_submitted")


def test_another_user_cannot_download_a_photo(organization, draft):
    client = create_api_client(UserFactory(organization=organization))

    assert client.get(get_photo_url(draft, add_photo(draft))).status_code == 404


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_truncated_photo_is_refused(api_client, draft, image_format):
    content = build_upload(Image.linear_gradient("L").convert("RGB"), image_format).read()
    upload = SimpleUploadedFile("photo", content[: len(content) * 3 // 4])

    assert get_error(post_photo(api_client, draft.id, upload=upload)) == (400, "unsupported_photo")


def test_other_image_format_is_refused(api_client, draft):
    upload = build_upload(image_format="TIFF")

    assert get_error(post_photo(api_client, draft.id, upload=upload)) == (400, "unsupported_photo")


def test_photo_over_65535_pixels_a_side_is_refused(api_client, draft):
    upload = build_upload(Image.new("L", (65_536, 1)), "PNG")

    assert get_error(post_photo(api_client, draft.id, upload=upload)) == (400, "photo_too_large")


def test_photo_over_25_megabytes_is_refused(api_client, draft):
    upload = SimpleUploadedFile("photo.jpg", bytes(MAX_UPLOAD_BYTE_COUNT + 1))

    assert get_error(post_photo(api_client, draft.id, upload=upload)) == (400, "photo_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [10_001, 60_000])
def test_photo_over_100_megapixels_is_refused_by_its_header(api_client, draft, side_length):
    stored_size = (20).to_bytes(2) + (40).to_bytes(2)
    content = build_upload().read().replace(stored_size, side_length.to_bytes(2) * 2, 1)
    upload = SimpleUploadedFile("photo.jpg", content)

    assert get_error(post_photo(api_client, draft.id, upload=upload)) == (400, "photo_too_large")
