name: Mahé
aka: [Mahe, Seychelles, Victoria Seychelles]
depth: short
country: SC
region: africa
timeZone: Indian/Mahe
at: [-4.6130, 55.4290]
categories: [beach]
rhythm: beach
tagline: Granite peaks above sixty beaches
expect: "The main island of the Seychelles is a steep forested ridge with a cove at every bend. Guesthouses and takeaways make it possible without a resort, though nothing is cheap. The calm side changes with the trade winds, several beaches have dangerous currents, and showers come in any month."
highlights: [A long swim at Beau Vallon, The granite top of Copolia, Giant tortoises and coco de mer]
bestMonths: [4, 5, 10, 11]
nights: [4, 7]
climate:
  highC: [30, 31, 31, 32, 31, 29, 28, 29, 29, 30, 30, 30]
  lowC: [24, 25, 25, 25, 26, 25, 24, 24, 24, 25, 24, 24]
  rainDays: [16, 11, 11, 13, 10, 9, 9, 10, 11, 12, 14, 17]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 26, accessMinutes: 6, advice: "A small hire car is easiest; drive on the left and beware of unfenced drops. Buses need a prepaid card and stop early in the evening.", links: [[Beau Vallon, South, car, 55], [Victoria, South, car, 45], [Beau Vallon, Port Glaud, car, 45], [Victoria, Port Glaud, car, 35], [Port Glaud, South, car, 45]] }
areas:
  - { name: Beau Vallon, at: [-4.6130, 55.4290], stay: true, about: "The one real resort village." }
  - { name: Victoria, at: [-4.6230, 55.4530], about: "The tiny capital and the slopes above it." }
  - { name: Port Glaud, at: [-4.6580, 55.4120], about: "Mangroves and tea on the west side." }
  - { name: South, at: [-4.7500, 55.4950], stay: true, about: "Quiet villages and wilder bays." }
hubs:
  - { name: Seychelles International Airport, is: airport, code: SEZ, at: [-4.6715, 55.5115], by: taxi, minutes: 30, how: "Obtain the online travel authorisation before you fly." }
  - { name: Inter Island Quay, is: port, at: [-4.6225, 55.4615], by: taxi, minutes: 15, how: "Catamarans leave here for Praslin and La Digue." }
dishes:
  - { name: octopus curry, for: meal, about: "Simmered in coconut milk with cinnamon leaves." }
  - { name: grilled red snapper, for: meal, about: "Stuffed with ginger and served with papaya chutney." }
  - { name: ladob, for: snack, diets: [vegetarian], about: "Plantain stewed in coconut and vanilla." }
sights:
  - { name: Beau Vallon Beach, is: beach, area: Beau Vallon, at: [-4.6105, 55.4290], fame: 5, minutes: 170, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great, best: sunset,
      why: "Easy swimming, facing Silhouette island", about: "It is calmest from May to October." }
  - { name: Anse Intendance, is: beach, area: South, at: [-4.7845, 55.4995], fame: 5, minutes: 110, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Big surf with no reef to stop it", about: "Do not swim here between May and September." }
  - { name: Copolia Trail, is: hike, area: Victoria, at: [-4.6455, 55.4530], fame: 4, minutes: 130, tags: [views, nature], setting: outdoor, price: 1, hours: "08:00-16:00", effort: moderate, best: morning,
      why: "Pitcher plants on a bare summit", about: "A rooty path ends at a ladder high above the harbour." }
  - { name: National Botanical Gardens, is: garden, area: Victoria, at: [-4.6305, 55.4535], fame: 4, minutes: 75, tags: [nature, animals], setting: outdoor, price: 2, hours: "08:00-16:30", kids: great,
      why: "The world's largest seed, on the tree", about: "Aldabra tortoises live in a pen near the top." }
  - { name: Victoria Clock Tower, is: landmark, area: Victoria, at: [-4.6232, 55.4524], fame: 4, minutes: 35, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A silver copy of a London clock", about: "Market Street and a painted Hindu temple are a block away." }
  - { name: National Museum of History, is: museum, area: Victoria, at: [-4.6236, 55.4526], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "Mo,Tu,Th,Fr 09:00-16:00; Sa 09:00-12:30",
      why: "How empty islands became Creole", about: "It fills the old wooden courthouse." }
  - { name: Sainte Anne Marine Park trip, is: boat, area: Victoria, at: [-4.6260, 55.4580], fame: 4, minutes: 390, tags: [animals, beach], setting: outdoor, price: 4, hours: "09:00-15:30", book: required, kids: great,
      why: "Snorkel, then tortoises on Moyenne", about: "A Yorkshireman spent decades replanting that islet." }
  - { name: Port Launay Beach, is: beach, area: Port Glaud, at: [-4.6525, 55.3995], fame: 4, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A bay as flat as a pond", about: "Takamaka trees give shade all day." }
  - { name: Anse Royale, is: beach, area: South, at: [-4.7380, 55.5210], fame: 4, minutes: 130, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7",
      why: "Reef fish among the boulders", about: "The water is clearest from November to April." }
  - { name: Mission Lodge, aka: [Venn's Town], is: viewpoint, area: Victoria, at: [-4.6550, 55.4440], fame: 3, minutes: 35, tags: [views, history], setting: outdoor, price: 1, hours: "09:00-16:30",
      why: "Ruins of a school for freed children", about: "An avenue of dragon's-blood trees leads to the lookout." }
  - { name: Takamaka Rum Distillery, is: activity, area: South, at: [-4.7165, 55.5215], fame: 3, minutes: 65, tags: [food, history], setting: mixed, price: 1, hours: "Mo-Fr 10:00-15:00", kids: dull,
      why: "Tastings at a plantation house", about: "The estate dates from 1792." }
  - { name: Jardin du Roi, is: garden, area: South, at: [-4.7480, 55.5030], fame: 3, minutes: 80, tags: [nature, food], setting: outdoor, price: 1, hours: "10:00-16:30", effort: moderate,
      why: "Nutmeg and cloves up a steep lane", about: "It revives the French spice garden of the 1770s." }
eateries:
  - { name: Marie Antoinette, area: Victoria, at: [-4.6185, 55.4445], cuisine: [creole], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,18:30-21:00",
      why: "The same Creole spread since 1972" }
  - { name: The Boat House, area: Beau Vallon, at: [-4.6090, 55.4315], cuisine: [creole], price: 3, serves: [lunch, dinner], hours: "12:00-15:30,19:00-21:30",
      why: "A nightly buffet of grilled fish" }
  - { name: Baobab Pizzeria, area: Beau Vallon, at: [-4.6115, 55.4290], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:30,18:00-21:30", kids: great,
      why: "Wood-fired pizza on a sand floor" }
  - { name: La Scala, area: Beau Vallon, at: [-4.6160, 55.4070], cuisine: [italian], price: 3, serves: [dinner], hours: "Mo-Sa 19:00-21:30; Jun off", book: advised,
      why: "Home-made pasta at the end of Bel Ombre" }
