# Model-written: what a visitor spends in a day, from level 1 (very little) to 5 (a great deal).
# A country that is not listed has level 3.
countries:
  1: >-
    BD, BO, DZ, EG, ET, ID, IN, IR, KG, KH, LA, LK, MD, MG, MK, MM, NI, NP, PK, PY, TJ, TN, UA, UZ, VN
  2: >-
    AL, AM, AR, AZ, BA, BG, BR, BY, CN, CO, CU, CZ, EC, GE, GH, GT, HN, HU, KZ, LT, LV, MA, ME, MN, MX,
    MY, MZ, NG, PE, PH, PL, RO, RS, RU, SK, SV, TH, TR, UG, ZA
  4: >-
    AE, AT, AU, AW, BB, BE, BH, BT, BW, CA, CK, CW, DE, FI, FJ, FR, GB, HK, IE, IL, KW, LC, LU, MO, MU,
    NL, NZ, PR, QA, SA, SE, SG, US
  5: BS, CH, DK, IS, MC, MV, NO, PF, SC

# Guides whose level differs from their country's.
guides:
  1: chiang-mai, chiang-rai, fes, arequipa, cuenca, penang
  2: >-
    bali, naples, palermo, catania, bari, coimbra, granada, thessaloniki, kaohsiung, mombasa,
    dar-es-salaam, hurghada, sharm-el-sheikh
  3: >-
    berlin, dresden, marseille, lille, liverpool, belfast, glasgow, cardiff, shanghai, cancun, bodrum,
    puerto-vallarta, koh-samui, bariloche, ushuaia, memphis, san-antonio
  4: >-
    venice, florence, milan, cinque-terre, dolomites, barcelona, san-sebastian, dubrovnik, tulum,
    los-cabos, arusha, victoria-falls, puerto-natales, montego-bay
  5: >-
    new-york, san-francisco, boston, honolulu, maui, key-west, london, amalfi-coast, lake-como,
    santorini, mykonos, ibiza, galapagos
