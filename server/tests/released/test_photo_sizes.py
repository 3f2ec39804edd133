from regulars.models import Photo
from tests.released.conftest import DATA_DIRECTORY


def test_released_photo_counts_toward_the_quota_with_its_file_sizes(released, load_rows):
    paths = DATA_DIRECTORY.glob(f"media/*/{released.photo_id}.webp")

    [photo] = load_rows(Photo)

    assert photo.byte_count == sum(path.stat().st_size for path in paths)
