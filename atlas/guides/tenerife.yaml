name: Tenerife
aka: [Teneriffa, Santa Cruz de Tenerife, Ténérife]
depth: full
country: ES
region: europe
timeZone: Atlantic/Canary
at: [28.0900, -16.7370]
categories: [beach]
rhythm: beach
tagline: Winter sun below Spain's highest peak
expect: >-
  A 3,715 m volcano divides Tenerife in two: a dry south of purpose-built resorts and dependable sun, and a green, cloudier north of old towns and vineyards.
  You can swim in January and stand in snow the same afternoon.
  The motorways jam at rush hour, and the best-known trails now need permits booked online.
  Atlantic swell sweeps people from rock pools and sea walls every winter, so respect closures.
highlights: [Lava fields under Mount Teide, Pilot whales off the west coast, The painted streets of La Laguna, Laurel forest in the Anaga mist]
bestMonths: [3, 4, 5, 6, 9, 10, 11]
nights: [5, 9]
climate:
  highC: [22, 22, 23, 23, 24, 26, 28, 29, 28, 27, 25, 23]
  lowC: [15, 15, 16, 16, 17, 19, 20, 21, 21, 20, 18, 16]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 1, 2, 2, 4]
transport:
  mode: car
  kmh: 38
  accessMinutes: 8
  advice: >-
    Hire cars are cheap, and the TF-1 and TF-5 motorways circle most of the island; mountain roads are slow.
    Green TITSA buses link the towns well, with a Ten+ card or a bank card, and a tram joins Santa Cruz to La Laguna.
  links: [[Costa Adeje, Teide, car, 70], [Los Cristianos, Teide, car, 65], [Los Gigantes, Teide, car, 65], [Puerto de la Cruz, Teide, car, 70], [Garachico, Teide, car, 85],
    [Costa Adeje, Puerto de la Cruz, car, 85], [Los Cristianos, Puerto de la Cruz, car, 85], [Los Gigantes, Garachico, car, 55], [Masca, Los Gigantes, car, 40],
    [Masca, Costa Adeje, car, 55], [Masca, Los Cristianos, car, 60], [Masca, Garachico, car, 55], [Masca, Teide, car, 75], [Masca, Puerto de la Cruz, car, 80]]
areas:
  - { name: Costa Adeje, aka: [Adeje, La Caleta], at: [28.0900, -16.7370], stay: true, about: "The smarter end of the southern resorts, along a seafront promenade." }
  - { name: Los Cristianos, aka: [Playa de las Américas, El Médano], at: [28.0520, -16.7180], stay: true, about: "A ferry port and its brasher neighbour, with windier beaches to the east." }
  - { name: Los Gigantes, at: [28.2440, -16.8400], about: "A steep little resort at the foot of the western cliffs." }
  - { name: Masca, at: [28.3050, -16.8410], about: "Ravines and hairpins in the Teno mountains." }
  - { name: Teide, aka: [Teide National Park, Las Cañadas], at: [28.2400, -16.6250], about: "A caldera more than 2,000 m up, usually above the cloud." }
  - { name: Garachico, aka: [Icod de los Vinos], at: [28.3710, -16.7450], about: "Banana plantations and small historic towns in the north-west." }
  - { name: Puerto de la Cruz, aka: [La Orotava], at: [28.4130, -16.5450], stay: true, about: "The island's first resort, with gardens, black sand and a real town centre." }
hubs:
  - { name: Tenerife South Airport, aka: [Reina Sofía], is: airport, code: TFS, at: [28.0475, -16.5780], by: taxi, minutes: 25, how: "Take a metered taxi, or bus 40 to Los Cristianos and Costa Adeje." }
  - { name: Tenerife North Airport, aka: [Los Rodeos], is: airport, code: TFN, at: [28.4875, -16.3460], by: bus, minutes: 85, how: "Express bus 343 runs to the southern resorts." }
  - { name: Los Cristianos port, is: port, at: [28.0480, -16.7190], by: taxi, minutes: 20, how: "Ferries leave for La Gomera, La Palma and El Hierro; allow for queues on the approach." }
dishes:
  - { name: papas arrugadas, for: snack, diets: [vegetarian, vegan], about: "Small potatoes boiled in brine until wrinkled, with red and green mojo." }
  - { name: conejo en salmorejo, for: meal, about: "Rabbit marinated in garlic, paprika and vinegar." }
  - { name: vieja, for: meal, about: "Local parrotfish, poached or opened flat on the griddle." }
  - { name: escaldón, for: meal, about: "Toasted gofio flour beaten into stock and scooped up with raw onion." }
  - { name: queso asado, for: snack, about: "Griddled smoked goat's cheese with palm syrup." }
  - { name: a barraquito, for: drink, diets: [vegetarian], about: "Coffee layered with condensed milk, liqueur, cinnamon and lemon peel." }
sights:
  - { name: Teide cable car, aka: [Teleférico del Teide], is: ride, area: Teide, at: [28.2548, -16.6257], fame: 5, minutes: 120, tags: [views, nature], setting: outdoor, price: 3, hours: "09:00-17:00", best: morning, book: required, effort: moderate,
      why: "To 3,555 m in eight minutes", about: "Rocky paths lead from the top station to views of other islands; the summit needs its own permit.", tip: "Wind often stops it. Under-threes, pregnant women and people with heart trouble may not ride." }
  - { name: Roques de García, is: nature, area: Teide, at: [28.2232, -16.6310], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Rock towers with the volcano behind", about: "The top-heavy Roque Cinchado stands near the road, at the start of a 3.5 km loop." }
  - { name: Siam Park, is: theme-park, area: Costa Adeje, at: [28.0722, -16.7260], fame: 5, minutes: 330, tags: [adventure], setting: outdoor, price: 3, hours: "10:00-17:00; May-Oct 10:00-18:00", kids: great, book: advised,
      why: "Huge slides and a three-metre wave", about: "A Thai-themed water park, heated in winter, with long queues in school holidays." }
  - { name: Whale watching from Puerto Colón, is: boat, area: Costa Adeje, at: [28.0785, -16.7368], fame: 4, minutes: 180, tags: [animals, nature], setting: outdoor, price: 3, hours: "09:30-17:30", kids: great, book: advised,
      why: "Pilot whales that live here all year", about: "Pods rest on the surface a few kilometres out and are seen on most trips.", tip: "Licensed boats fly the yellow Barco Azul flag." }
  - { name: Masca village, aka: [Masca], is: quarter, area: Masca, at: [28.3053, -16.8405], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate, daylight: true,
      why: "A hamlet balanced on a ridge", about: "A few stone houses and palms above a deep gorge, which can be walked only by reservation.", tip: "Parking is gone by 10." }
  - { name: Los Gigantes cliffs, aka: [Mirador Archipenque], is: viewpoint, area: Los Gigantes, at: [28.2405, -16.8372], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A 500 m wall dropping into the sea", about: "A roadside terrace above the marina takes in the whole line of them." }
  - { name: Garachico old town, aka: [Garachico], is: quarter, area: Garachico, at: [28.3735, -16.7640], fame: 4, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The port that lava closed in 1706", about: "Convents and a small fort stand by pools in the flow, open for swimming on calm days." }
  - { name: Playa del Duque, is: beach, area: Costa Adeje, at: [28.0915, -16.7435], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pale sand and striped changing huts", about: "The best-kept of the resort beaches, sheltered by breakwaters." }
  - { name: La Orotava old town, aka: [La Orotava], is: quarter, area: Puerto de la Cruz, at: [28.3895, -16.5245], fame: 4, minutes: 100, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Carved pine balconies on steep streets", about: "Landowners' mansions such as the Casa de los Balcones, with terraced gardens and gofio mills." }
  - { name: Loro Parque, is: zoo, area: Puerto de la Cruz, at: [28.4085, -16.5645], fame: 4, minutes: 270, tags: [animals], setting: mixed, price: 3, hours: "09:30-17:30", kids: great,
      why: "Parrots, gorillas and snowy penguins", about: "A large, lush zoo whose orca and dolphin shows are widely criticised." }
  - { name: Playa de las Vistas, is: beach, area: Los Cristianos, at: [28.0520, -16.7235], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Calm water with step-free access", about: "A broad man-made bay with lifeguards, ramps and amphibious wheelchairs." }
  - { name: Drago Milenario, aka: [Parque del Drago], is: garden, area: Garachico, at: [28.3665, -16.7220], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "10:00-18:00",
      why: "The oldest known dragon tree", about: "Perhaps 800 years old, it can also be seen for nothing from Icod's church square." }
  - { name: Cueva del Viento, is: nature, area: Garachico, at: [28.3520, -16.7040], fame: 3, minutes: 150, tags: [science, adventure], setting: indoor, price: 3, hours: "09:00-16:00; Jan 1,Jan 6,Dec 25 off", book: required, effort: moderate,
      why: "By head torch through a lava tube", about: "Guides take small groups over a rough floor; closed shoes are required and the minimum age is five." }
  - { name: Botanical Garden, aka: [Jardín de Aclimatación de La Orotava], is: garden, area: Puerto de la Cruz, at: [28.4110, -16.5352], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 1, hours: "09:00-18:00; Jan 1,Dec 25 off",
      why: "A royal plant nursery of 1788", about: "Tropical trees meant for Madrid stayed here, among them a vast many-trunked fig." }
  - { name: Lago Martiánez, is: activity, area: Puerto de la Cruz, at: [28.4192, -16.5435], fame: 3, minutes: 150, tags: [art, beach], setting: outdoor, price: 1, hours: "10:00-17:00", kids: great,
      why: "Sea-water pools by César Manrique", about: "The artist's lido of white walls, black rock and wind sculptures." }
  - { name: Westerdahl Museum of Contemporary Art, aka: [MACEW, Casa de la Aduana], is: gallery, area: Puerto de la Cruz, at: [28.4182, -16.5500], fame: 1, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-14:00; Jan 1,Dec 25 off", kids: dull,
      why: "Canarian surrealists by the harbour", about: "A small collection, with work by Óscar Domínguez, upstairs in the customs house of 1620." }
  - { name: Barranco del Infierno, is: hike, area: Costa Adeje, at: [28.1262, -16.7237], fame: 3, minutes: 200, tags: [nature], setting: outdoor, price: 2, hours: "08:30-14:30; Jan 1,Dec 25 off", best: morning, book: required, effort: moderate,
      why: "A dry ravine that ends in a waterfall", about: "A 6.5 km return walk from the top of Adeje town, with helmets issued and no under-fives." }
  - { name: El Médano Beach, is: beach, area: Los Cristianos, at: [28.0430, -16.5400], fame: 3, minutes: 130, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Kites and a red volcanic cone", about: "The longest natural sands on the island, nearly always windy." }
  - { name: Playa de la Arena, is: beach, area: Los Gigantes, at: [28.2260, -16.8405], fame: 2, minutes: 110, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Jet-black sand facing La Gomera", about: "A small sunny bay with lifeguards and sometimes a heavy shore break." }
  - { name: Adeje farmers' market, aka: [Agromercado de Adeje], is: market, area: Costa Adeje, at: [28.1185, -16.7350], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Sa,Su 08:00-13:30", best: morning,
      why: "Goat's cheese, mangoes and mojo", about: "Growers sell direct in a plain hall below the town." }
  - { name: Los Cristianos promenade, is: quarter, area: Los Cristianos, at: [28.0502, -16.7175], fame: 2, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Buskers and ferry lights after dinner", about: "A level walk round the old harbour, past ice-cream shops and terraces." }
  - { name: Papagayo Beach Club, is: nightlife, area: Los Cristianos, at: [28.0665, -16.7325], fame: 2, minutes: 100, tags: [nightlife, music], setting: mixed, price: 2, hours: "18:00-01:00", best: evening, kids: "no",
      why: "House music beside Troya beach", about: "A white seafront lounge that turns into a club as the night goes on." }
  - { name: El Portillo visitor centre, is: museum, area: Teide, at: [28.3040, -16.5665], fame: 2, minutes: 45, tags: [science, nature], setting: mixed, price: 0, hours: "09:00-16:00; Jan 1,Jan 6,Dec 25 off",
      why: "How the caldera came to be", about: "A mock lava tube leads to geology displays and a garden where red bugloss flowers in May." }
eateries:
  - { name: La Masía del Mar, area: Costa Adeje, at: [28.1025, -16.7555], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "Pick from the ice at La Caleta" }
  - { name: La Vieja, area: Costa Adeje, at: [28.1018, -16.7550], cuisine: [seafood, canarian], price: 3, serves: [lunch, dinner], hours: "13:00-22:30", book: advised, why: "Salt-baked fish over the rocks" }
  - { name: Otelo, area: Costa Adeje, at: [28.1260, -16.7240], cuisine: [canarian], price: 1, serves: [lunch, dinner], hours: "We-Mo 12:00-22:00", kids: great, why: "Adeje's garlic chicken by the ravine" }
  - { name: El Molino Blanco, area: Costa Adeje, at: [28.0790, -16.7265], cuisine: [spanish, grill], price: 3, serves: [dinner], hours: "We-Mo 18:00-23:00", book: advised, why: "Roasts and singers under a windmill" }
  - { name: El Cine, area: Los Cristianos, at: [28.0503, -16.7185], cuisine: [seafood, canarian], price: 1, serves: [lunch, dinner], hours: "We-Su 12:00-21:30", why: "Octopus and potatoes down an alley" }
  - { name: Mesón Castellano, area: Los Cristianos, at: [28.0555, -16.7270], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "We-Mo 13:00-23:00", why: "Ham and suckling pig amid the resorts" }
  - { name: Restaurante Los Abrigos, area: Los Cristianos, at: [28.0290, -16.5935], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Th-Tu 12:00-22:00", why: "Fish by weight in a harbour village" }
  - { name: El Rincón de Juan Carlos, area: Costa Adeje, at: [28.1045, -16.7505], cuisine: [canarian], price: 4, serves: [dinner], hours: "Tu-Sa 18:30-22:30", book: required, kids: dull, why: "The Padrón brothers' tasting menu" }
  - { name: Restaurante Pancho, area: Los Gigantes, at: [28.2255, -16.8398], cuisine: [canarian, seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Su 13:00-16:00,19:30-22:00; Jun off", why: "Rice dishes under a rubber tree" }
  - { name: El Guanche, area: Masca, at: [28.3055, -16.8410], cuisine: [canarian], price: 2, serves: [lunch], diets: [vegetarian, vegan], hours: "We-Su 12:00-16:30", why: "Garden vegetables in the old school" }
  - { name: Parador de Las Cañadas, area: Teide, at: [28.2243, -16.6272], cuisine: [canarian], price: 3, serves: [lunch, dinner], diets: [vegetarian, gluten-free], hours: "13:30-15:30,19:30-21:30", why: "Hot stew inside the caldera" }
  - { name: Casa Gaspar, area: Garachico, at: [28.3738, -16.7665], cuisine: [seafood, canarian], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-16:00,19:00-21:30", why: "Parrotfish by the old quay" }
  - { name: La Cofradía de Pescadores, area: Puerto de la Cruz, at: [28.4185, -16.5495], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-16:00,19:00-22:00", why: "The fishermen's guild dining room" }
  - { name: Régulo, area: Puerto de la Cruz, at: [28.4170, -16.5522], cuisine: [canarian], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:00,18:30-22:30; Jul off", why: "An eighteenth-century patio house" }
  - { name: El Limón, area: Puerto de la Cruz, at: [28.4155, -16.5478], cuisine: [vegetarian], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Sa 12:30-16:00", why: "A meatless set lunch near the church" }
  - { name: Sabor Canario, area: Puerto de la Cruz, at: [28.3897, -16.5235], cuisine: [canarian], price: 2, serves: [lunch], hours: "Tu-Sa 12:00-16:00", why: "Rabbit and gofio in La Orotava" }
dayTrips:
  - name: La Laguna and Anaga
    at: [28.5100, -16.2900]
    by: car
    minutes: 65
    around: car
    how: "Take the TF-1 north after the morning rush, and bring a raincoat."
    about: "The island's first capital and the ancient cloud forest behind it."
    sights:
      - { name: La Laguna old town, aka: [San Cristóbal de La Laguna], is: quarter, at: [28.4890, -16.3165], fame: 4, minutes: 120, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "The model for Spain's American cities", about: "An unwalled grid of about 1500, full of courtyards, convents and students." }
      - { name: Path of the Senses, aka: [Sendero de los Sentidos, Cruz del Carmen], is: hike, at: [28.5312, -16.2800], fame: 4, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great, effort: moderate,
          why: "Mossy laurels dripping with cloud", about: "Three short loops from a small car park that fills early." }
      - { name: Pico del Inglés, is: viewpoint, at: [28.5330, -16.2640], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Ridge after ridge, with Teide beyond", about: "A platform nearly 1,000 m up on the spine of Anaga." }
  - name: Santa Cruz
    at: [28.4650, -16.2500]
    by: car
    minutes: 60
    around: car
    how: "Drive the TF-1 or take express bus 110 from Costa Adeje."
    about: "The working capital, with the museums and a golden beach up the road."
    sights:
      - { name: Museum of Nature and Archaeology, aka: [MUNA], is: museum, at: [28.4638, -16.2495], fame: 3, minutes: 80, tags: [history, science], setting: indoor, price: 1, hours: "09:00-19:00; Su 10:00-17:00; Jan 1,Jan 6,Dec 24,Dec 25,Dec 31 off",
          why: "Mummies of the Guanche islanders", about: "The chief collection on the people who lived here before the conquest." }
      - { name: Our Lady of Africa Market, aka: [La Recova], is: market, at: [28.4635, -16.2520], fame: 3, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 07:00-14:00", best: morning,
          why: "Cheese and oysters in pink courtyards", about: "A 1940s market whose basement fishmongers serve what they sell." }
      - { name: Auditorio de Tenerife, is: landmark, at: [28.4560, -16.2513], fame: 3, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Calatrava's breaking white wave", about: "A concert hall clad in broken tile, with musicians' portraits painted on the rocks beside it." }
      - { name: Playa de las Teresitas, is: beach, at: [28.5090, -16.1860], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Saharan sand below green mountains", about: "Shipped in during the 1970s and protected by a long breakwater." }
  - name: La Gomera
    at: [28.1100, -17.1800]
    by: ferry
    minutes: 100
    around: car
    how: "The ferry from Los Cristianos takes 50 minutes. Carry a passport, and hire a car at the port or join a coach tour."
    about: "A round island of ravines, where a whistled language is still taught in school."
    sights:
      - { name: Alto de Garajonay, is: hike, at: [28.1090, -17.2415], fame: 3, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "The summit of a forest national park", about: "A short climb from Pajarito, with four other islands in sight on a clear day." }
      - { name: Roque de Agando, is: viewpoint, at: [28.1075, -17.2140], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A volcano's plug beside the road", about: "A bare dome of rock standing over the Benchijigua valley." }
      - { name: San Sebastián de La Gomera, is: quarter, at: [28.0915, -17.1110], fame: 2, minutes: 60, tags: [history], setting: outdoor, price: 0, hours: "24/7",
          why: "Columbus's last port in 1492", about: "A small capital with a fifteenth-century tower in its park." }
