import struct

# The primaries of Display P3 adapted to D50, and the parameters of the sRGB transfer curve.
D50_WHITE = (0.9642, 1.0, 0.8249)
P3_PRIMARIES = {b"r": (0.51512, 0.2412, -0.00105), b"g": (0.29198, 0.69225, 0.04189), b"b": (0.1571, 0.06657, 0.78407)}
SRGB_CURVE = (2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045)


def pack_fixed_point(values):
    return b"".join(struct.pack(">i", round(value * 65536)) for value in values)


def create_display_p3_profile():
    """Build a minimal ICC matrix profile, because Pillow can only create sRGB, LAB and XYZ profiles."""
    tags = {
        b"desc": b"desc" + struct.pack(">II12s", 0, 12, b"Display P3") + bytes(80),
        b"wtpt": b"XYZ " + bytes(4) + pack_fixed_point(D50_WHITE),
    }
    for channel, primary in P3_PRIMARIES.items():
        tags[channel + b"XYZ"] = b"XYZ " + bytes(4) + pack_fixed_point(primary)
        tags[channel + b"TRC"] = b"para" + struct.pack(">IHH", 0, 3, 0) + pack_fixed_point(SRGB_CURVE)
    table, offset = struct.pack(">I", len(tags)), 128 + 4 + 12 * len(tags)
    for signature, data in tags.items():
        table += struct.pack(">4sII", signature, offset, len(data))
        offset += len(data)
    header = struct.pack(">I4xI12s12x4s28x", offset, 0x02100000, b"mntrRGB XYZ ", b"acsp") + pack_fixed_point(D50_WHITE)
    return header.ljust(128, b"\0") + table + b"".join(tags.values())
