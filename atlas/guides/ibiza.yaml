name: Ibiza
aka: [Eivissa, Ibiza Town]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [38.9090, 1.4330]
categories: [beach]
rhythm: beach
tagline: Pine coves by day, clubs until dawn
expect: "The clubs occupy a few strips of an island that is otherwise pine woods, white churches and small coves. July and August are extremely expensive, with full car parks and long waits for taxis. From November to April most resorts, clubs and beach restaurants are closed."
highlights: [The ramparts of Dalt Vila, Sunset behind Es Vedrà, Clear shallows at Cala Comte]
bestMonths: [5, 6, 9, 10]
nights: [4, 7]
climate:
  highC: [16, 16, 18, 20, 23, 27, 30, 30, 28, 24, 20, 17]
  lowC: [8, 8, 10, 12, 15, 19, 22, 22, 20, 17, 12, 10]
  rainDays: [5, 5, 4, 4, 3, 1, 1, 2, 4, 6, 6, 5]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 36, accessMinutes: 10, advice: "Buses link the towns all year and the beaches in summer, with night services to the clubs. Hire a car for the coves." }
areas:
  - { name: Ibiza Town, at: [38.9085, 1.4350], stay: true, about: "The walled capital and its port, alive all year." }
  - { name: South, aka: [Sant Josep], at: [38.8750, 1.3300], about: "Salt pans and cliffs facing Formentera." }
  - { name: West, aka: [Sant Antoni], at: [38.9800, 1.3000], about: "The cheaper, younger sunset coast." }
  - { name: North and east, aka: [Santa Eulària], at: [39.0300, 1.5200], stay: true, about: "Farm country and family resorts." }
hubs:
  - { name: Ibiza Airport, is: airport, code: IBZ, at: [38.8765, 1.3675], by: bus, minutes: 35, how: "Frequent buses run to Ibiza Town." }
dishes:
  - { name: bullit de peix, for: meal, about: "Fish and potato with aioli, followed by rice in the broth." }
  - { name: flaó, for: snack, about: "A cheesecake flavoured with mint." }
  - { name: hierbas, for: drink, about: "Aniseed liqueur steeped with wild herbs." }
sights:
  - { name: Dalt Vila, is: quarter, area: Ibiza Town, at: [38.9083, 1.4365], fame: 5, minutes: 120, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A citadel inside seven bastions", about: "Slippery cobbles climb from a drawbridge to the cathedral terrace." }
  - { name: Cala Comte, aka: [Cala Conta], is: beach, area: West, at: [38.9625, 1.2205], fame: 5, minutes: 170, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Turquoise shallows facing islets", about: "The small patches of sand are full by eleven in summer." }
  - { name: Cala d'Hort, aka: [Es Vedrà view], is: beach, area: South, at: [38.8900, 1.2245], fame: 4, minutes: 100, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Front row for the rock of Es Vedrà", about: "A limestone stack nearly 400 metres high rises just offshore." }
  - { name: Ses Salines beach, is: beach, area: South, at: [38.8420, 1.3890], fame: 4, minutes: 170, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Beach bars beyond the salt pans", about: "A path through junipers continues to a watchtower." }
  - { name: Pacha, is: nightlife, area: Ibiza Town, at: [38.9183, 1.4432], fame: 4, minutes: 180, tags: [nightlife, music], setting: indoor, price: 4, hours: "May-Oct 10 23:00-06:00", best: evening, kids: no, book: advised,
      why: "The original club, open since 1973", about: "Headline DJs seldom start before two." }
  - { name: Sunset Strip, aka: [Café del Mar], is: viewpoint, area: West, at: [38.9805, 1.2965], fame: 3, minutes: 70, tags: [music, views], setting: outdoor, price: 0, hours: "May-Oct 17:00-24:00", best: sunset,
      why: "Sundown with a soundtrack", about: "The rocks in front of the bars are free." }
  - { name: Las Dalias market, is: market, area: North and east, at: [39.0283, 1.5575], fame: 4, minutes: 90, tags: [shopping], setting: outdoor, price: 0, hours: "Feb-Dec Sa 10:00-17:00", best: morning,
      why: "The Saturday hippy market", about: "Kaftans and silver fill the garden of a roadside bar." }
  - { name: Cala Salada, is: beach, area: West, at: [39.0095, 1.2985], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Twin coves with boat sheds", about: "The road is closed once the car park fills." }
  - { name: Can Marçà Cave, is: nature, area: North and east, at: [39.0840, 1.4425], fame: 3, minutes: 55, tags: [nature], setting: indoor, price: 2, hours: "11:00-14:00; May-Oct 10:30-18:30", kids: great, effort: moderate,
      why: "A smugglers' cave in the cliff", about: "Guided visits end with an artificial waterfall." }
  - { name: Benirràs, is: beach, area: North and east, at: [39.0895, 1.4540], fame: 3, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Snorkelling below pine hills", about: "A finger of rock stands in the mouth of the pebbly bay." }
  - { name: Puig des Molins, is: museum, area: Ibiza Town, at: [38.9072, 1.4292], fame: 2, minutes: 65, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-14:00",
      why: "Climb down into Punic tombs", about: "Some 3,000 chambers riddle an olive-covered slope." }
  - { name: Contemporary Art Museum, aka: [MACE], is: gallery, area: Ibiza Town, at: [38.9085, 1.4358], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-14:00",
      why: "The island's artist exiles", about: "An old armoury shows abstract work from the 1960s on." }
eateries:
  - { name: Bar Costa, area: North and east, at: [38.9985, 1.4305], cuisine: [sandwiches], price: 1, serves: [breakfast, lunch, dinner], hours: "We-Mo 09:00-23:00",
      why: "Toasted ham rolls in Santa Gertrudis" }
  - { name: Bar Anita, area: North and east, at: [39.0345, 1.5655], cuisine: [spanish], price: 2, serves: [lunch, dinner], hours: "09:00-23:00",
      why: "Sant Carles's post office and bar" }
  - { name: Es Boldadó, area: South, at: [38.8915, 1.2205], cuisine: [seafood], price: 3, serves: [lunch], hours: "Mar-Oct 13:00-17:00", book: advised,
      why: "Fish stew opposite the rock" }
  - { name: Croissant Show, area: Ibiza Town, at: [38.9092, 1.4368], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-16:00",
      why: "Breakfast for early risers and clubbers" }
  - { name: La Brasa, area: Ibiza Town, at: [38.9095, 1.4348], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], hours: "12:30-23:30",
      why: "Grills in a bougainvillea courtyard" }
