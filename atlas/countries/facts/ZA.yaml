english: English is spoken almost everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep coins for tips. Use cash machines inside malls, and refuse all help.
  taxes: Prices include VAT.
tipping:
  restaurants: Leave 10 to 15% in restaurants.
  taxis: Add about 10% to a fare, and give car guards and fuel attendants 5 to 10 rand.
  hotels: Give a porter about 20 rand a bag, and a safari guide 200 to 300 a day.
emergency: { police: "10111", ambulance: "10177", fire: "10177", note: "From a mobile, ring 112." }
health:
  isTapWaterSafe: true
  water: Tap water is safe in the main cities, but ask in small towns and after outages.
  vaccines: The hepatitis A vaccine is usually advised. Malaria occurs in and around Kruger. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals are excellent and want proof of insurance.
  pharmacies: Clicks and Dis-Chem are in most malls.
customs:
  greeting: Ask how someone is before getting to business.
  dining: A braai is a barbecue, and good restaurants need booking.
  dress: Dress is casual. Wear neutral colours on safari.
  shopHours: Shops close at about 5 or 6 pm, and earlier on Sundays.
  alcohol: The drinking age is 18. Drinking in public is illegal.
  manners:
    - Visit townships with a local guide.
    - Just now means later rather than at once.
safety:
  overview: Violent crime is high, though most of it happens away from tourist areas.
  night: Do not walk after dark, even for a short way.
  tips:
    - Keep to main roads from airports, whatever a map app suggests.
    - Hike Table Mountain in a group.
    - Keep car doors locked and bags out of sight.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/south-africa", asOf: 2026-08 }
transport:
  taxis: Use Uber, check the plate, and avoid minibus taxis.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
  trains: The Gautrain is safe, but avoid most other commuter trains.
