from django.urls import path

from newsletters.views import NewslettersView, ReadCollectionView, ReadView

urlpatterns = [
    path("newsletters", NewslettersView.as_view()),
    path("newsletters/<uuid:newsletter_id>/read", ReadView.as_view()),
    path("newsletter-reads", ReadCollectionView.as_view()),
]
