package mail

import "golang.org/x/text/language"

var (
	// The first language is the fallback.
	supportedLanguages = []language.Tag{language.English, language.German, language.French, language.Spanish}
	languageMatcher    = language.NewMatcher(supportedLanguages)
)

// MatchLanguage returns the supported language that best fits an Accept-Language value.
func MatchLanguage(acceptLanguage string) string {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return supportedLanguages[index].String()
}

type translation struct {
	Hostname string
	Email    string
	Code     string
	Contents map[Purpose]purposeContent
}

type purposeContent struct {
	// Subject is a format string that takes the organisation's name.
	Subject string
	// Instruction quotes labels of the app's sign-in screens.
	Instruction string
	Validity    string
}

// German, French and Spanish are model-translated.
var translations = map[string]translation{
	"en": {
		Hostname: "Subscription hostname",
		Email:    "E-mail",
		Code:     "Your code",
		Contents: map[Purpose]purposeContent{
			Invitation: {
				Subject:     "You are invited to %s on Floorsight",
				Instruction: "Open the Floorsight app, choose “Redeem invitation” and enter these details.",
				Validity:    "The code works once and lasts 7 days. If you did not expect this invitation, you can ignore it.",
			},
			PasswordReset: {
				Subject:     "Reset your Floorsight password for %s",
				Instruction: "Enter this code under “Forgot password” in the Floorsight app and choose a new password.",
				Validity:    "The code works once and lasts one hour. If you did not ask for it, ignore this mail; your password stays the same.",
			},
		},
	},
	"de": {
		Hostname: "Hostname des Abonnements",
		Email:    "E-Mail",
		Code:     "Ihr Code",
		Contents: map[Purpose]purposeContent{
			Invitation: {
				Subject:     "Ihre Einladung zu %s auf Floorsight",
				Instruction: "Öffnen Sie die Floorsight-App, wählen Sie „Einladung einlösen“ und geben Sie diese Angaben ein.",
				Validity:    "Der Code ist einmal verwendbar und 7 Tage gültig. Wenn Sie diese Einladung nicht erwartet haben, können Sie sie ignorieren.",
			},
			PasswordReset: {
				Subject:     "Floorsight-Passwort für %s zurücksetzen",
				Instruction: "Geben Sie diesen Code in der Floorsight-App unter „Passwort vergessen“ ein und wählen Sie ein neues Passwort.",
				Validity:    "Der Code ist einmal verwendbar und eine Stunde gültig. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail; Ihr Passwort bleibt unverändert.",
			},
		},
	},
	"fr": {
		Hostname: "Nom d’hôte de l’abonnement",
		Email:    "E-mail",
		Code:     "Votre code",
		Contents: map[Purpose]purposeContent{
			Invitation: {
				Subject:     "Invitation à rejoindre %s sur Floorsight",
				Instruction: "Ouvrez l’application Floorsight, choisissez «\u00a0Utiliser une invitation\u00a0» et saisissez ces informations.",
				Validity:    "Le code est à usage unique et valable 7 jours. Si vous n’attendiez pas cette invitation, vous pouvez l’ignorer.",
			},
			PasswordReset: {
				Subject:     "Réinitialisez votre mot de passe Floorsight pour %s",
				Instruction: "Saisissez ce code sous «\u00a0Mot de passe oublié\u00a0» dans l’application Floorsight et choisissez un nouveau mot de passe.",
				Validity:    "Le code est à usage unique et valable une heure. Si vous ne l’avez pas demandé, ignorez ce message\u00a0: votre mot de passe reste inchangé.",
			},
		},
	},
	"es": {
		Hostname: "Nombre de host de la suscripción",
		Email:    "Correo electrónico",
		Code:     "Su código",
		Contents: map[Purpose]purposeContent{
			Invitation: {
				Subject:     "Su invitación a %s en Floorsight",
				Instruction: "Abra la aplicación Floorsight, elija «Canjear invitación» e introduzca estos datos.",
				Validity:    "El código es de un solo uso y caduca a los 7 días. Si no esperaba esta invitación, puede ignorarla.",
			},
			PasswordReset: {
				Subject:     "Restablezca su contraseña de Floorsight para %s",
				Instruction: "Introduzca este código en «Olvidé mi contraseña» en la aplicación Floorsight y elija una contraseña nueva.",
				Validity:    "El código es de un solo uso y caduca en una hora. Si no lo ha solicitado, ignore este correo; su contraseña no cambiará.",
			},
		},
	},
}
