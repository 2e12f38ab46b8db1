/* Additions to django-unfold's stylesheet, shared by every console page. */
