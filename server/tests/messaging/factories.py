from flyday.messaging.whatsapp.channel import WhatsAppChannel, WhatsAppSettings


def create_whatsapp_channel(base_url, **settings):
    return WhatsAppChannel(
        WhatsAppSettings(
            access_token="access-token",
            phone_number_id="1055",
            app_secret="app-secret",
            verify_token="verify-token",
            base_url=base_url.rstrip("/"),
            **settings,
        )
    )
