"""Indexes that only the cleanup jobs use, on the tables of other domains."""

from sqlalchemy import Index, text

from gridoodle.albums.models import Album
from gridoodle.photos.models import Photo

Index(None, Album.last_edit_at, postgresql_where=text("originals_purged_at IS NULL AND deleted_at IS NULL"))
Index(None, Album.deleted_at, postgresql_where=text("deleted_at IS NOT NULL"))
Index(None, Photo.removed_at, postgresql_where=text("removed_at IS NOT NULL"))
Index(None, Photo.thumbnail_key)
Index(None, Photo.preview_key)
Index(None, Photo.original_key)
