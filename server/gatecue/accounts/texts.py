from gatecue.accounts.schemas import Language

TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "default_display_name": "Driver",
        "subject": "Your GateCue sign-in link",
        "heading": "Sign in to GateCue",
        "introduction": "Open this link on the phone where you use GateCue.",
        "button": "Sign in",
        "expiry": "The link works once and expires in 15 minutes.",
        "alternative": "If the button doesn't work, copy this address into your phone's browser:",
        "footer": "If you didn't ask for this e-mail, you can ignore it. Don't forward it.",
    },
    "es": {
        "default_display_name": "Repartidor",
        "subject": "Tu enlace para entrar en GateCue",
        "heading": "Inicia sesión en GateCue",
        "introduction": "Abre este enlace en el teléfono donde usas GateCue.",
        "button": "Iniciar sesión",
        "expiry": "El enlace funciona una sola vez y caduca en 15 minutos.",
        "alternative": "Si el botón no funciona, copia esta dirección en tu navegador:",
        "footer": "Si no pediste este correo, puedes ignorarlo. No lo reenvíes.",
    },
}
