package httpapi

import (
	"context"
	"net"
	"net/netip"

	"github.com/labstack/echo/v4"

	"floorsight/server/internal/account"
)

type callerContextKey struct{}

// newIPExtractor reads X-Forwarded-For only as far as trustedProxies wrote it. Echo's default
// trusts every private address, from which a client could choose its own rate limit key.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		address := prefix.Masked().Addr()
		options = append(options, echo.TrustIPRange(&net.IPNet{IP: address.AsSlice(), Mask: net.CIDRMask(prefix.Bits(), address.BitLen())}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func attachCaller(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		caller := account.Caller{Address: c.RealIP(), Languages: request.Header.Get("Accept-Language")}
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerContextKey{}, caller)))
		return next(c)
	}
}

func getCaller(ctx context.Context) account.Caller {
	caller, _ := ctx.Value(callerContextKey{}).(account.Caller)
	return caller
}
