language: arabic
english: Some English is spoken in hotels. Kurdish is the language of the north.
weekend: [5, 6]
money:
  cards: Only a few top hotels take cards.
  cash: Bring clean US$100 notes to change into dinars.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "911", ambulance: "911", fire: "911", note: "If there is no answer, try 104 for police, 122 for an ambulance or 115 for fire." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Cholera outbreaks occur.
  care: Care is limited, and most insurance excludes Iraq.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Say as-salaam alaykum with your hand on your heart.
  dining: Eat and pass food with your right hand. Strangers may insist on paying.
  dress: Women need an abaya in Najaf and Karbala.
  shopHours: Many shops close on Fridays.
  alcohol: Alcohol is officially banned outside the Kurdistan Region.
  manners:
    - Taking even a pottery shard can bring years in prison.
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Militia attacks, air strikes and kidnappings occur.
  night: Do not drive between towns after dark.
  tips:
    - Keep to roads, because of mines.
advisory:
  score: 4
  reason: The main concerns are armed conflict and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/iraq", asOf: 2026-08 }
transport:
  taxis: Careem works in Baghdad and Erbil.
  driving: Traffic keeps to the right. Checkpoints are frequent.
