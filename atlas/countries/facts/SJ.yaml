language: norwegian
english: English is spoken everywhere in Longyearbyen.
weekend: [6, 7]
money:
  cards: Cards pay for everything.
  cash: There is no bank or cash machine.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "113", fire: "110" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Boil stream water, which can carry parasites.
  vaccines: No vaccinations are required. Rabies occurs in foxes.
  care: The hospital is small, and European health cards do not apply. Take insurance that covers a medical flight out.
  pharmacies: Longyearbyen has one pharmacy.
customs:
  greeting: Say hei and use first names.
  dining: Book dinner in high season.
  dress: Bring polar layers.
  shopHours: Shops keep short hours.
  alcohol: Show your boarding pass to buy alcohol in the shop.
  manners:
    - Take off your shoes in hotels and museums.
safety:
  overview: Crime is rare, and polar bears and cold are the dangers.
  night: Wear a reflector in the dark season.
  tips:
    - Never leave town without an armed guide.
advisory:
  score: 1
  reason: This is the level given for Norway, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/norway", asOf: 2026-08 }
transport:
  taxis: A bus meets flights, and there are a few taxis.
  driving: Traffic keeps to the right. No roads link the settlements.
