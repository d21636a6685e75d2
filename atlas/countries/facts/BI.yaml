language: french
english: Kirundi and French are spoken, and little English.
weekend: [6, 7]
money:
  cards: Cards are rarely accepted.
  cash: Bring new US dollar notes.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "112", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Have the yellow fever vaccine, and carry the certificate.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Medicines run short. Bring all the medicine that you will need.
customs:
  greeting: Shake hands and say amahoro.
  dining: Grilled brochettes take time, so order early.
  dress: Dress modestly.
  shopHours: Saturday mornings are for community work.
  alcohol: Beer can run short.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal.
safety:
  overview: Armed attacks occur, above all near the Congolese and Rwandan borders.
  night: Do not travel after dark.
  tips:
    - Hippos and crocodiles live along the lake shore.
advisory:
  score: 3
  reason: The main concerns are crime and political violence.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/burundi", asOf: 2026-08 }
transport:
  taxis: Book a taxi through your hotel.
  driving: Traffic keeps to the right. Fuel is scarce.
