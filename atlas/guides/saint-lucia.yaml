name: Saint Lucia
aka: [St Lucia, Castries, Soufrière]
depth: short
country: LC
region: latin-america
timeZone: America/St_Lucia
at: [13.8560, -61.0570]
categories: [beach, adventure]
rhythm: beach
tagline: Two green spires rising from the sea
expect: >-
  The Pitons, hot springs and cocoa estates cluster round Soufrière, while the golden beaches and most hotels are in the north.
  The road between takes well over an hour of hairpins, so many people split their stay. Showers come in any month and hurricanes are possible from June to November.
highlights: [Swimming between the Pitons, A volcanic mud bath, The Friday street party at Gros Islet]
bestMonths: [1, 2, 3, 4, 5, 12]
nights: [5, 8]
climate:
  highC: [29, 29, 29, 30, 31, 31, 31, 31, 31, 31, 30, 29]
  lowC: [23, 23, 23, 24, 25, 25, 25, 25, 25, 25, 24, 24]
  rainDays: [15, 11, 10, 9, 10, 15, 19, 18, 17, 18, 17, 15]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 25
  accessMinutes: 8
  advice: "Authorised taxis have light blue plates; agree the fare and which dollar is meant. Driving is on the left, with deep gutters and blind bends."
  links: [[Soufrière, Castries, taxi, 80], [Soufrière, Rodney Bay, taxi, 105], [Soufrière, Marigot, taxi, 60], [Castries, Rodney Bay, taxi, 30], [Marigot, Rodney Bay, taxi, 55]]
areas:
  - { name: Soufrière, at: [13.8500, -61.0570], stay: true, about: "The old French capital below the peaks." }
  - { name: Castries, at: [14.0100, -60.9900], about: "The busy capital and cruise harbour." }
  - { name: Rodney Bay, at: [14.0760, -60.9520], stay: true, about: "Hotels, a marina and nightlife in the drier north." }
  - { name: Marigot, at: [13.9660, -61.0240], about: "A yacht anchorage among banana valleys." }
hubs:
  - { name: Hewanorra Airport, is: airport, code: UVF, at: [13.7350, -60.9520], by: taxi, minutes: 55, how: "Allow 90 minutes or more if you are staying in the north." }
dishes:
  - { name: green fig and saltfish, for: meal, about: "Boiled unripe bananas fried up with salt cod." }
  - { name: bouyon, for: meal, about: "A one-pot soup of meat, lentils, yam and dumplings." }
  - { name: cocoa tea, for: drink, diets: [vegetarian], about: "Grated cocoa stick boiled with bay leaf and milk." }
sights:
  - { name: Sugar Beach, aka: [Anse des Pitons], is: beach, area: Soufrière, at: [13.8275, -61.0630], fame: 5, minutes: 180, tags: [beach, views], setting: outdoor, price: 0, hours: "08:00-17:30", everyDay: true,
      why: "A Piton on either hand", about: "The public corner is at the north end, next to the snorkelling reserve.", tip: "A water taxi from town saves the steep walk through the resort." }
  - { name: Sulphur Springs, is: spa, area: Soufrière, at: [13.8385, -61.0460], fame: 5, minutes: 100, tags: [wellness, nature, science], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Grey mud below a steaming crater", about: "See the boiling pools from a platform, then bathe downstream in something dark." }
  - { name: Gros Piton climb, is: hike, area: Soufrière, at: [13.8050, -61.0600], fame: 4, minutes: 300, tags: [adventure, views], setting: outdoor, price: 3, hours: "07:00-15:00", best: morning, effort: hard, kids: no,
      why: "Two hours of rock steps to the top", about: "Compulsory guides set out from the village of Fond Gens Libre." }
  - { name: Pigeon Island, is: park, area: Rodney Bay, at: [14.0920, -60.9640], fame: 4, minutes: 140, tags: [history, views, beach], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "Rodney's lookout on the French fleet", about: "Ruined barracks and two small beaches lie below a hilltop battery." }
  - { name: Tet Paul Nature Trail, is: hike, area: Soufrière, at: [13.8190, -61.0520], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "09:00-16:30", effort: moderate,
      why: "Both peaks for very little effort", about: "A guided loop passes through a smallholding to the ridge." }
  - { name: Diamond Falls Botanical Gardens, is: garden, area: Soufrière, at: [13.8525, -61.0490], fame: 4, minutes: 70, tags: [nature, wellness], setting: outdoor, price: 1, hours: "Mo-Sa 10:00-16:30; Su 10:00-15:00",
      why: "A waterfall stained by minerals", about: "Torch ginger surrounds baths first built for Louis XVI's troops." }
  - { name: Anse Chastanet, is: beach, area: Soufrière, at: [13.8635, -61.0785], fame: 4, minutes: 160, tags: [beach, animals], setting: outdoor, price: 0, hours: "08:00-17:30", everyDay: true,
      why: "Coral straight off silver-black sand", about: "A badly rutted lane ends at a dive centre and a roped-off reef." }
  - { name: Gros Islet street party, is: nightlife, area: Rodney Bay, at: [14.0812, -60.9535], fame: 3, minutes: 120, tags: [nightlife, music, food], setting: outdoor, price: 0, hours: "Fr 20:00-01:00", best: evening, kids: no,
      why: "Speaker stacks at the crossroads", about: "Villagers sell barbecue and spiced rum from their doorsteps." }
  - { name: Castries Market, is: market, area: Castries, at: [14.0110, -60.9895], fame: 3, minutes: 45, tags: [food, shopping], setting: mixed, price: 0, hours: "Mo-Sa 07:00-16:00", best: morning,
      why: "Cocoa sticks and banana ketchup", about: "Farmers come in from the hills in greatest number on Saturdays." }
  - { name: Castries Cathedral, is: church, area: Castries, at: [14.0087, -60.9897], fame: 2, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 08:00-16:00",
      why: "Black saints by Dunstan St Omer", about: "A plain stone shell hides a painted iron and timber nave." }
  - { name: Marigot Bay, is: viewpoint, area: Marigot, at: [13.9655, -61.0245], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A harbour hidden behind palms", about: "A tiny ferry crosses to the sand spit at its mouth." }
eateries:
  - { name: Orlando's, area: Soufrière, at: [13.8585, -61.0575], cuisine: [caribbean], price: 3, serves: [dinner], hours: "We-Su 18:00-21:00", book: advised, why: "Five courses at the chef's own house" }
  - { name: Dasheene, area: Soufrière, at: [13.8300, -61.0510], cuisine: [caribbean], price: 4, serves: [lunch, dinner], hours: "12:00-14:30,18:30-21:30", book: advised, kids: dull, why: "Open to the view, 300 metres up" }
  - { name: Rabot Restaurant, area: Soufrière, at: [13.8330, -61.0505], cuisine: [caribbean], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,18:00-21:00", book: advised, kids: dull, why: "Estate cacao in every course" }
  - { name: The Coal Pot, area: Castries, at: [14.0180, -60.9925], cuisine: [creole, french], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 12:00-15:00,18:30-21:00", why: "Fish and a choice of sauces at Vigie" }
