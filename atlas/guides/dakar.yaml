name: Dakar
depth: short
country: SN
region: africa
timeZone: Africa/Dakar
at: [14.6690, -17.4340]
categories: [city]
tagline: Drums and surf at Africa's western tip
expect: "Senegal's capital fills a breezy peninsula, with fishing beaches, small islands and strong art and music scenes. French is far more use than English. Traffic is heavy, prices are higher than you may expect, and the coast road is unsafe to walk after dark."
highlights: [The ferry to Gorée, Fish and rice at midday, A pirogue to Ngor]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [3, 4]
climate:
  highC: [26, 25, 25, 25, 26, 29, 30, 30, 31, 31, 30, 28]
  lowC: [18, 18, 18, 19, 21, 23, 25, 25, 25, 25, 23, 21]
  rainDays: [0, 0, 0, 0, 0, 1, 5, 11, 9, 3, 0, 0]
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "Bargain before boarding a yellow taxi, or use Yango. Carry small notes, since nobody has change." }
areas:
  - { name: Plateau, at: [14.6700, -17.4340], stay: true, about: "The colonial centre by the port." }
  - { name: Médina and Fann, at: [14.6790, -17.4570], about: "Crowded blocks behind a fishing cove." }
  - { name: Ouakam, at: [14.7200, -17.4960], about: "A Lebou village under two volcanic hills." }
  - { name: Ngor and Almadies, at: [14.7460, -17.5180], stay: true, about: "Surf breaks and nightclubs." }
  - { name: Yoff, at: [14.7530, -17.4630], about: "The long north-facing shore." }
hubs:
  - { name: Blaise Diagne Airport, is: airport, code: DSS, at: [14.6710, -17.0670], by: taxi, minutes: 65, how: "Confirm that the fare includes the motorway tolls." }
dishes:
  - { name: thieboudienne, for: meal, about: "Stuffed fish and vegetables on red broken rice." }
  - { name: yassa, for: meal, about: "Chicken smothered in lemony onions." }
  - { name: bissap, for: drink, diets: [vegetarian, vegan], about: "Iced hibiscus with mint." }
sights:
  - { name: Gorée Island trip, aka: [House of Slaves], is: boat, area: Plateau, at: [14.6755, -17.4300], fame: 5, minutes: 310, tags: [history, architecture], setting: mixed, price: 2, hours: "Tu-Su 09:40-14:50", best: morning,
      why: "Ochre lanes and the Door of No Return", about: "The ferry takes twenty minutes to the island memorial to the slave trade.", tip: "You need your passport to enter the port. The House of Slaves shuts over lunch." }
  - { name: African Renaissance Monument, is: landmark, area: Ouakam, at: [14.7222, -17.4950], fame: 5, minutes: 60, tags: [views], setting: mixed, price: 1, hours: "09:30-18:30", effort: moderate,
      why: "A bronze family some 50 metres tall", about: "North Koreans built it, and a lift goes up to the man's cap." }
  - { name: Museum of Black Civilisations, is: museum, area: Plateau, at: [14.6775, -17.4355], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Galleries round a steel baobab", about: "It ranges from early human skulls to the diaspora." }
  - { name: Ngor Island trip, is: boat, area: Ngor and Almadies, at: [14.7500, -17.5130], fame: 4, minutes: 170, tags: [beach], setting: outdoor, price: 1, hours: "10:00-18:00", kids: great,
      why: "Wade aboard for a five-minute crossing", about: "The island has two calm coves and no cars." }
  - { name: Mamelles Lighthouse, is: viewpoint, area: Ouakam, at: [14.7240, -17.5043], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, daylight: true, hours: "10:00-19:30", best: sunset,
      why: "The whole peninsula at a glance", about: "Keepers show the great lens of the 1864 tower." }
  - { name: Mosque of the Divinity, is: mosque, area: Ouakam, at: [14.7145, -17.4905], fame: 3, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "08:00-18:30",
      why: "Built by hand after a dream", about: "Its two minarets rise from a cove full of boats." }
  - { name: IFAN Museum of African Arts, aka: [Théodore Monod Museum], is: museum, area: Plateau, at: [14.6632, -17.4383], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00",
      why: "Masks from across West Africa", about: "Several are shown with their full costumes." }
  - { name: Kermel Market, is: market, area: Plateau, at: [14.6700, -17.4290], fame: 3, minutes: 35, tags: [food], setting: mixed, price: 0, hours: "Mo-Sa 08:00-15:00", best: morning,
      why: "Prawns and flowers in a round hall", about: "Souvenir sellers outside are persistent." }
  - { name: Soumbédioune, is: market, area: Médina and Fann, at: [14.6770, -17.4600], fame: 3, minutes: 60, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "10:00-19:30", best: afternoon,
      why: "Painted pirogues hauled up the sand", about: "A craft village adjoins the landing." }
  - { name: Village des Arts, is: gallery, area: Yoff, at: [14.7470, -17.4560], fame: 2, minutes: 60, tags: [art], setting: mixed, price: 0, hours: "Mo-Sa 10:00-18:00",
      why: "Knock on studio doors", about: "Artists took over a camp built for Chinese stadium workers." }
  - { name: Pointe des Almadies, is: quarter, area: Ngor and Almadies, at: [14.7450, -17.5270], fame: 3, minutes: 60, tags: [views, food], setting: outdoor, price: 0, hours: "11:00-22:30", best: evening,
      why: "Sea urchins where the continent ends", about: "Shellfish shacks stand on the black rocks." }
  - { name: Dakar Cathedral, aka: [Our Lady of Victories Cathedral], is: church, area: Plateau, at: [14.6655, -17.4375], fame: 2, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-12:00,15:30-18:00",
      why: "African angels over the porch", about: "The domed church was consecrated in 1936." }
eateries:
  - { name: Chez Loutcha, area: Plateau, at: [14.6690, -17.4365], cuisine: [senegalese, cape-verdean], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-22:30",
      why: "Huge plates on Rue Moussé Diop" }
  - { name: Le Lagon 1, area: Plateau, at: [14.6665, -17.4275], cuisine: [seafood, french], price: 4, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Grouper on a pier facing Gorée" }
  - { name: La Cabane du Pêcheur, area: Ngor and Almadies, at: [14.7497, -17.5135], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,19:00-22:30",
      why: "The day's catch on Ngor beach" }
