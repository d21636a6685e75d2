english: English is spoken everywhere, with many Māori words.
weekend: [6, 7]
money:
  cards: Cards work everywhere.
  cash: You will rarely need cash.
  taxes: Prices include tax. Cafés often add 15% on public holidays.
tipping:
  restaurants: Tipping is not expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "111", ambulance: "111", fire: "111", note: "For health advice, ring Healthline on 0800 611 116." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Treat water from rivers and lakes.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: The state scheme covers much of the cost of accidents but not illness, so take insurance.
  pharmacies: Pharmacies are in every town.
  medicines: Declare controlled medicines, and bring at most a month's supply.
customs:
  greeting: Kia ora is the everyday hello.
  dining: Pay at the counter as you leave. Small-town kitchens close early.
  dress: Dress is casual. Bring layers and strong sunscreen.
  shopHours: Shops close at about 5.30 pm, and supermarkets later.
  alcohol: The drinking age is 18. Bars want a passport as proof.
  manners:
    - Declare all food and outdoor gear on arrival, or be fined on the spot.
    - Do not sit on tables, and enter a marae only when invited.
safety:
  overview: New Zealand is safe, with weather, water and roads the main risks.
  night: Towns are safe, though city bar streets get rough late.
  tips:
    - Leave nothing in a car at trailheads.
    - After a long or strong earthquake, go to high ground.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/new-zealand", asOf: 2026-08 }
transport:
  taxis: Uber works in the main cities.
  driving: Traffic keeps to the left. Roads are winding, so journeys take longer than they look.
  trains: The few long-distance trains are scenic trips that need booking.
