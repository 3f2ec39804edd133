"""The dev entries, fakes and sample data. Production code imports none of this."""
