language: indonesian
english: English is common in Bali and limited elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels and tourist restaurants, often with a small fee.
  cash: Carry rupiah, and use cash machines inside banks, since skimming is common.
  taxes: Bali charges a tourist levy, and menus may add up to 21% for tax and service.
tipping:
  restaurants: Leave 5 to 10% if service is not on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter 10,000 to 20,000 rupiah.
emergency: { police: "110", ambulance: "118", fire: "113", note: "112 works in many areas, and 119 also calls an ambulance." }
health:
  isTapWaterSafe: false
  water: Drink bottled water, and use it for your teeth too.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and rabies occur in Bali. Malaria occurs in Papua and other eastern islands.
  care: Private hospitals in Bali and Jakarta are adequate. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is an apotek, and Kimia Farma and Guardian are reliable.
  medicines: Codeine and ADHD medicines are restricted, and cannabis products are illegal. Drug offences can carry the death penalty.
customs:
  greeting: Shake hands lightly, then touch your heart.
  dining: Eat and pass food with your right hand.
  dress: Wear a sarong in temples, and dress modestly outside resorts.
  shopHours: Shops open daily. All of Bali, including the airport, shuts for a day at Nyepi.
  alcohol: The drinking age is 21. Cheap arak and cocktails can contain methanol.
  manners:
    - Step around the offerings on Bali's pavements.
    - Sex outside marriage is an offence if close family complain, and Aceh enforces sharia law.
safety:
  overview: Most visits are trouble-free, with scooters, surf and volcanoes the main dangers.
  night: Resorts are busy late, but phones are snatched from scooters.
  tips:
    - Ride only with a helmet and a motorcycle licence.
    - Go to high ground after a strong earthquake.
    - Avoid crowded boats in rough weather.
advisory:
  score: 2
  reason: The main concerns are the threat of terrorism and unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/indonesia", asOf: 2026-08 }
transport:
  taxis: Use Grab, Gojek or Bluebird taxis.
  driving: Traffic keeps to the left. A car with a driver is cheap.
  trains: Java has good trains, and Bali has none.
