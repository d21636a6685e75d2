name: Cartagena
aka: [Cartagena de Indias]
depth: full
country: CO
region: latin-america
timeZone: America/Bogota
at: [10.4245, -75.5500]
categories: [beach, hidden-gems, city]
rhythm: beach
tagline: Ramparts, balconies and salsa nights
expect: >-
  Spain's treasure port on the Caribbean still has its walls, and inside them streets of bright houses that come alive after dark.
  It is hot and humid every day, so walk early and late.
  The city beaches are grey and worked hard by vendors; white sand is an hour away by boat.
  Agree every price first, including photographs and beach lunches, never leave a drink unattended, and take taxis outside the historic quarters at night.
highlights: [Sunset from the sea walls, The tunnels of San Felipe, An evening in Plaza de la Trinidad, A boat day in the Rosario Islands]
bestMonths: [12, 1, 2, 3, 4]
nights: [3, 5]
climate:
  highC: [31, 31, 31, 32, 32, 32, 32, 32, 32, 31, 31, 31]
  lowC: [24, 24, 25, 26, 26, 26, 26, 26, 26, 25, 25, 25]
  rainDays: [0, 0, 1, 3, 9, 11, 9, 12, 14, 15, 10, 3]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 7
  advice: >-
    The walled city and Getsemaní are flat and ten minutes apart on foot. Yellow taxis have no meters, so ask your hotel the zone fare and confirm it before getting in.
    Island boats leave La Bodeguita pier between 8 and 9, where a port tax is paid in cash.
  links: [[La Popa, Centro, taxi, 25], [La Popa, San Diego, taxi, 25], [La Popa, Getsemaní, taxi, 20], [La Popa, San Felipe, taxi, 20], [La Popa, Bazurto, taxi, 20], [La Popa, Manga, taxi, 20],
    [Tierra Bomba, Bocagrande, ferry, 30], [Tierra Bomba, Centro, ferry, 45], [Tierra Bomba, San Diego, ferry, 45], [Tierra Bomba, Getsemaní, ferry, 45], [Tierra Bomba, San Felipe, ferry, 50],
    [Tierra Bomba, La Popa, ferry, 60], [Tierra Bomba, Bazurto, ferry, 60], [Tierra Bomba, Manga, ferry, 50], [Tierra Bomba, La Boquilla, ferry, 65]]
areas:
  - { name: Centro, aka: [Centro Histórico], at: [10.4232, -75.5510], stay: true, about: "The grand half of the walled city, with the churches and mansions." }
  - { name: San Diego, at: [10.4275, -75.5472], stay: true, about: "Lower houses and calmer streets in the north of the walls." }
  - { name: Getsemaní, at: [10.4205, -75.5455], stay: true, about: "The old artisans' quarter, now hostels, murals and music until late." }
  - { name: San Felipe, at: [10.4225, -75.5395], about: "The fortified hill just over the lagoon bridge." }
  - { name: La Popa, at: [10.4190, -75.5255], about: "The city's highest point, not safe to climb on foot." }
  - { name: Manga, at: [10.4120, -75.5380], about: "A residential island with the marinas and the cruise port." }
  - { name: Bocagrande, aka: [Castillogrande], at: [10.4010, -75.5550], stay: true, about: "A spit of white tower blocks and chain hotels." }
  - { name: Bazurto, at: [10.4120, -75.5240], about: "The sprawling wholesale district." }
  - { name: La Boquilla, at: [10.4750, -75.4960], about: "An Afro-Colombian fishing village beyond the airport." }
  - { name: Tierra Bomba, at: [10.3700, -75.5550], about: "The island that closes the bay." }
hubs:
  - { name: Rafael Núñez Airport, is: airport, code: CTG, at: [10.4455, -75.5165], by: taxi, minutes: 20, how: "Get a printed fare at the booth outside arrivals before taking a taxi." }
  - { name: Terminal de Transportes, is: coach, at: [10.4005, -75.4585], by: taxi, minutes: 50, how: "The coach station is far to the east; minibuses for Santa Marta leave from Marbella, much nearer." }
  - { name: Cartagena cruise terminal, is: port, at: [10.4065, -75.5320], by: taxi, minutes: 20, how: "Taxis wait beyond the aviary at the terminal exit in Manga." }
dishes:
  - { name: an arepa de huevo, for: snack, about: "A maize cake fried, slit, filled with an egg and fried again." }
  - { name: fried fish with coconut rice, for: meal, about: "Whole snapper or mojarra with sweet brown rice and flattened plantain." }
  - { name: posta negra, for: meal, about: "Beef braised until dark in raw cane sugar and spices." }
  - { name: cazuela de mariscos, for: meal, about: "A thick shellfish stew made with coconut milk." }
  - { name: cocadas, for: snack, diets: [vegetarian], about: "Chewy heaps of coconut and sugar, sold from glass jars." }
  - { name: limonada de coco, for: drink, diets: [vegetarian], about: "Lime, coconut cream and ice from the blender." }
sights:
  - { name: Walled City, aka: [Ciudad Amurallada, Old Town], is: quarter, area: Centro, at: [10.4245, -75.5505], fame: 5, minutes: 110, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Balconies sagging with bougainvillea", about: "Colonial streets where the door knockers, lions, lizards or fish, are said to show the owner's trade." }
  - { name: San Felipe Castle, aka: [Castillo San Felipe de Barajas], is: castle, area: San Felipe, at: [10.4222, -75.5398], fame: 5, minutes: 100, tags: [history, views], setting: outdoor, price: 1, hours: "07:00-18:00", best: morning, kids: great, effort: moderate, everyDay: true,
      why: "A hill cased in stone and tunnelled", about: "The fortress that beat off a British assault in 1741, with galleries you can walk through.", tip: "There is no shade on the ramps." }
  - { name: City walls, aka: [Las Murallas, Baluarte de Santo Domingo], is: viewpoint, area: Centro, at: [10.4248, -75.5538], fame: 5, minutes: 60, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Cannon, sea breeze and the sunset", about: "Broad coral-stone ramparts that you can follow for most of the way round, without railings." }
  - { name: Getsemaní streets, aka: [Callejón Angosto, Calle de la Sierpe], is: quarter, area: Getsemaní, at: [10.4208, -75.5465], fame: 4, minutes: 75, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Murals, bunting and doorstep dominoes", about: "The quarter that began the 1811 rising now paints its politics on the walls." }
  - { name: Clock Tower, aka: [Torre del Reloj, Puerta del Reloj, Plaza de los Coches], is: landmark, area: Centro, at: [10.4230, -75.5492], fame: 4, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The yellow gate to the old city", about: "It opens on the former slave market square and an arcade of sweet sellers." }
  - { name: San Pedro Claver, aka: [Santuario de San Pedro Claver], is: church, area: Centro, at: [10.4217, -75.5511], fame: 4, minutes: 55, tags: [religion, history], setting: indoor, price: 1, hours: "09:00-17:00; Su 12:00-16:30",
      why: "Cloister of the priest of the enslaved", about: "The Jesuit who met the slave ships lived in these rooms, and his bones lie in the altar." }
  - { name: Palace of the Inquisition, aka: [Palacio de la Inquisición, Museo Histórico de Cartagena], is: museum, area: Centro, at: [10.4232, -75.5516], fame: 4, minutes: 60, tags: [history, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:00-18:00; Su 10:00-16:00", kids: dull,
      why: "A handsome house with a grim past", about: "The tribunal's seat, with its window for denunciations, is now the city museum." }
  - { name: Plaza de la Trinidad, is: square, area: Getsemaní, at: [10.4205, -75.5453], fame: 4, minutes: 70, tags: [local-life, nightlife, food], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A nightly party on the church steps", about: "Dancers, food carts and neighbours share one small round square." }
  - { name: La Popa Convent, aka: [Convento de la Popa], is: church, area: La Popa, at: [10.4190, -75.5256], fame: 4, minutes: 55, tags: [views, religion], setting: mixed, price: 1, hours: "08:30-17:00",
      why: "The whole bay from 150 metres", about: "An Augustinian house of the early 1600s with a flowered cloister.", tip: "Agree a return fare with waiting time." }
  - { name: Plaza de Bolívar, aka: [Parque de Bolívar], is: square, area: Centro, at: [10.4231, -75.5512], fame: 3, minutes: 25, tags: [local-life], setting: outdoor, price: 0, hours: "07:00-21:00",
      why: "Deep shade and chess players", about: "The coolest benches in town, with drummers and mapalé dancers towards evening." }
  - { name: Cartagena Cathedral, aka: [Catedral de Santa Catalina de Alejandría], is: church, area: Centro, at: [10.4237, -75.5507], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00",
      why: "The church that Drake shelled", about: "A plain limestone nave under the ochre and pink tower seen in every photograph." }
  - { name: Plaza de Santo Domingo, is: square, area: Centro, at: [10.4243, -75.5520], fame: 3, minutes: 40, tags: [art, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Botero's reclining bronze, rubbed gold", about: "Café tables and roving guitarists in front of the city's oldest church." }
  - { name: Las Bóvedas, is: shop, area: San Diego, at: [10.4300, -75.5465], fame: 3, minutes: 35, tags: [shopping, history], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "Hammocks for sale in old dungeons", about: "Twenty-three vaults in the wall have been stores, cells and now craft shops." }
  - { name: Naval Museum of the Caribbean, aka: [Museo Naval del Caribe], is: museum, area: Centro, at: [10.4213, -75.5520], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Pirate sieges in model form", about: "Dioramas downstairs and a mock submarine above, labelled mostly in Spanish." }
  - { name: Museum of Modern Art, aka: [Museo de Arte Moderno de Cartagena], is: gallery, area: Centro, at: [10.4217, -75.5505], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "Tu-Fr 10:00-17:00; Sa 10:00-13:00",
      why: "Grau and Obregón in a customs store", about: "A small collection of Caribbean Colombian painters." }
  - { name: La Merced Cloister, aka: [Claustro de la Merced], is: landmark, area: Centro, at: [10.4268, -75.5510], fame: 2, minutes: 25, tags: [history, art], setting: mixed, price: 0, hours: "Mo-Fr 09:00-17:00", kids: dull,
      why: "García Márquez's resting place", about: "The novelist's ashes lie beneath his bust in a university courtyard." }
  - { name: Café Havana, is: nightlife, area: Getsemaní, at: [10.4222, -75.5443], fame: 3, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2, hours: "Th-Sa 21:00-03:00", best: evening, kids: "no",
      why: "A full salsa band and no room to stand", about: "A horseshoe bar on Media Luna where the horns start at about 23:00." }
  - { name: Bazurto Market, aka: [Mercado de Bazurto], is: market, area: Bazurto, at: [10.4118, -75.5240], fame: 3, minutes: 90, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-15:00", best: morning, kids: dull,
      why: "The city's loud, muddy larder", about: "A warren of fruit, fish, cauldrons and champeta sound systems.", tip: "Go with a guide and leave valuables behind." }
  - { name: Centenario Park, aka: [Parque del Centenario], is: park, area: Getsemaní, at: [10.4228, -75.5468], fame: 2, minutes: 30, tags: [animals, nature], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great,
      why: "Look up for sloths and tamarins", about: "A few live loose in the trees, above iguanas and second-hand bookstalls." }
  - { name: Castillogrande Beach, is: beach, area: Bocagrande, at: [10.3930, -75.5510], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "06:00-18:00", kids: great, everyDay: true,
      why: "The calmest sand within the city", about: "Flat water and fewer hawkers than on the main Bocagrande strip." }
  - { name: Punta Arena, is: beach, area: Tierra Bomba, at: [10.3650, -75.5520], fame: 3, minutes: 210, tags: [beach, views], setting: outdoor, price: 2, hours: "09:00-17:00",
      why: "Beach clubs facing the skyline", about: "Ten minutes by launch brings paler sand; book a club that includes the boat." }
  - { name: La Boquilla mangroves, is: boat, area: La Boquilla, at: [10.4790, -75.4920], fame: 3, minutes: 120, tags: [nature, animals, local-life], setting: outdoor, price: 2, hours: "08:00-16:30", kids: great, book: advised,
      why: "Poled by canoe through green tunnels", about: "Fishermen point out herons and show how to throw a cast net." }
  - { name: Rafael Núñez House, aka: [Casa Museo Rafael Núñez], is: museum, area: San Diego, at: [10.4318, -75.5428], fame: 1, minutes: 35, tags: [history, architecture], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:00", kids: dull,
      why: "A president's airy wooden villa", about: "The author of the national anthem governed from these green and white verandas." }
eateries:
  - { name: La Cevichería, area: San Diego, at: [10.4280, -75.5478], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Mo 13:00-22:00", why: "Ceviche at pavement tables" }
  - { name: Celele, area: Getsemaní, at: [10.4213, -75.5437], cuisine: [colombian], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-15:00,18:30-22:00", book: required, why: "Caribbean wild fruit and flowers" }
  - { name: La Cocina de Pepina, area: Getsemaní, at: [10.4197, -75.5470], cuisine: [colombian], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-16:00,18:30-21:30; Su,Mo 12:00-16:00", why: "Yam and cheese soup, as made at home" }
  - { name: La Mulata, area: San Diego, at: [10.4262, -75.5480], cuisine: [colombian, seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:30", why: "Fish lunches with coconut lemonade" }
  - { name: Carmen, area: San Diego, at: [10.4270, -75.5480], cuisine: [colombian], price: 4, serves: [dinner], diets: [vegetarian], hours: "18:00-22:00", book: advised, why: "A tasting menu on a leafy patio" }
  - { name: La Vitrola, area: Centro, at: [10.4232, -75.5528], cuisine: [cuban, seafood], price: 4, serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:30", book: advised, kids: dull, why: "Ceiling fans and a Cuban band" }
  - { name: Juan del Mar, area: San Diego, at: [10.4278, -75.5475], cuisine: [seafood, colombian], price: 3, serves: [lunch, dinner], hours: "12:30-23:00", why: "Seafood stew on Plaza de San Diego" }
  - { name: Candé, area: San Diego, at: [10.4285, -75.5458], cuisine: [colombian], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", kids: great, why: "Posta negra with folk dancers" }
  - { name: El Boliche Cebichería, area: San Diego, at: [10.4275, -75.5468], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:00,19:00-22:00", why: "Tamarind ceviche and very few seats" }
  - { name: Alma, area: Centro, at: [10.4250, -75.5495], cuisine: [colombian], price: 4, serves: [lunch, dinner], hours: "12:30-22:30", book: advised, why: "Dining beside a colonial aqueduct" }
  - { name: Restaurante Espíritu Santo, area: Centro, at: [10.4250, -75.5487], cuisine: [colombian], price: 1, serves: [lunch], hours: "11:30-15:30", why: "The office workers' set lunch" }
  - { name: Coroncoro, area: Getsemaní, at: [10.4228, -75.5455], cuisine: [colombian], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-20:30", why: "Soup, rice and fish for very little" }
  - { name: Demente, area: Getsemaní, at: [10.4203, -75.5451], cuisine: [tapas, pizza], price: 2, serves: [dinner, drinks], diets: [vegetarian], hours: "18:00-24:00", why: "Rocking chairs and wood-fired pizza" }
  - { name: Di Silvio Trattoria, area: Getsemaní, at: [10.4208, -75.5461], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", kids: great, why: "Thin crusts behind a ruined façade" }
  - { name: Pezetarian, area: San Diego, at: [10.4258, -75.5475], cuisine: [seafood, sushi], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30", why: "Light bowls of fish or vegetables" }
  - { name: Pastelería Mila, area: Centro, at: [10.4248, -75.5508], cuisine: [bakery, cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-21:00", why: "Coconut pie and air conditioning" }
  - { name: Ábaco Libros y Café, area: Centro, at: [10.4252, -75.5509], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 09:00-20:00", why: "Coffee between brick bookshelves" }
  - { name: Club de Pesca, area: Manga, at: [10.4155, -75.5445], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-23:00", book: advised, why: "Tables in a harbour fort since 1956" }
dayTrips:
  - name: Rosario Islands
    aka: [Islas del Rosario]
    at: [10.1770, -75.7400]
    by: ferry
    minutes: 80
    around: ferry
    how: "Book a day pass with one beach club, boat included. The return at about 15:00 is wet and bumpy."
    about: "A coral archipelago with the clear water that the city lacks."
    sights:
      - { name: Isla Grande, is: beach, at: [10.1795, -75.7350], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 4, hours: "09:30-15:30", kids: great, book: required, everyDay: true,
          why: "Small coves and warm, clear sea", about: "The largest island has most of the clubs, and footpaths to the village of Orika." }
      - { name: Rosario reef snorkelling, is: boat, at: [10.1850, -75.7450], fame: 3, minutes: 70, tags: [animals, adventure], setting: outdoor, price: 2, hours: "10:00-15:00", everyDay: true,
          why: "Parrotfish in a national park", about: "Local boatmen run out to patches of living coral among much that has bleached." }
  - name: Barú
    at: [10.2350, -75.6000]
    by: taxi
    minutes: 70
    around: taxi
    how: "Go by road on a weekday, with a driver who waits."
    about: "A dry peninsula south of the bay."
    sights:
      - { name: Playa Blanca, is: beach, at: [10.2220, -75.6125], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "08:00-16:00", everyDay: true,
          why: "The nearest long white beach", about: "Turquoise water behind a wall of shacks, quieter the further north you walk.", tip: "See a priced menu before ordering anything, and refuse free oysters and massages." }
      - { name: National Aviary, aka: [Aviario Nacional de Colombia], is: zoo, at: [10.2130, -75.6020], fame: 3, minutes: 130, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
          why: "Flamingos, condors and harpy eagles", about: "A path through big walk-in enclosures that mimic the country's habitats." }
  - name: San Basilio de Palenque
    at: [10.1030, -75.1990]
    by: taxi
    minutes: 85
    around: taxi
    how: "Visit on a tour led by a villager, which normally includes transport and lunch."
    about: "A town founded by people who escaped slavery, with its own language."
    sights:
      - { name: Palenque village walk, is: quarter, at: [10.1030, -75.1990], fame: 3, minutes: 110, tags: [history, local-life], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised,
          why: "A free town since the 1600s", about: "Guides start at the statue of Benkos Biohó and call on healers and sweet-makers." }
      - { name: Palenque drumming workshop, is: activity, at: [10.1035, -75.1995], fame: 2, minutes: 60, tags: [music], setting: mixed, price: 1, hours: "10:00-16:00", kids: great, book: advised,
          why: "Learn a bullerengue rhythm", about: "Musicians teach in their own yards, by arrangement with your guide." }
