name: Barcelona
aka: [Barna, Barcelone, Barcellona]
depth: full
country: ES
region: europe
timeZone: Europe/Madrid
at: [41.3870, 2.1700]
categories: [city, beach]
tagline: Gaudí, markets and the sea
expect: >-
  Barcelona fits a medieval port, a grid of extravagant Modernista houses and four kilometres of beach between
  wooded hills and the sea. Lunch is at two and dinner from nine, and the signs are in Catalan first. The Gaudí
  buildings are dear and sell timed tickets days or weeks ahead. The old town is very crowded in summer, and phone
  thieves are quick on La Rambla, the metro and the sand.
highlights:
  - Coloured light in the nave of the Sagrada Família
  - Gaudí's rooftops on Passeig de Gràcia
  - Tapas and cava in the lanes of El Born
  - Rice by the sea after a swim
  - Midday vermouth on a square in Gràcia
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [14, 15, 17, 19, 22, 26, 28, 29, 26, 22, 17, 15]
  lowC: [5, 6, 8, 10, 14, 18, 21, 21, 18, 14, 9, 6]
  rainDays: [4, 4, 5, 6, 5, 4, 2, 4, 6, 7, 5, 5]
closingDays: Jan 1,Dec 25 off
transport:
  mode: metro
  kmh: 23
  accessMinutes: 12
  advice: >-
    The metro is quick and mostly step-free, and runs until midnight, until 02:00 on Fridays and all night on
    Saturdays. A T-casual card gives one person ten rides on metro, bus and tram, but not the metro from the airport;
    the Hola Barcelona pass covers that too. Buses save the climbs to Park Güell and Montjuïc. Black and yellow
    taxis can be hailed when their light is green.
  links:
    - [El Carmel, Eixample, bus, 35]
    - [El Carmel, Gràcia, bus, 25]
    - [El Carmel, Sagrada Família district, bus, 30]
    - [El Carmel, Gothic Quarter, bus, 45]
    - [El Carmel, El Raval, bus, 45]
    - [El Carmel, El Born, bus, 45]
    - [El Carmel, Barceloneta, bus, 50]
    - [El Carmel, Poblenou, taxi, 25]
    - [El Carmel, Poble-sec, taxi, 30]
    - [El Carmel, Sant Antoni, taxi, 25]
    - [El Carmel, Montjuïc, taxi, 35]
    - [El Carmel, Plaça d'Espanya, taxi, 30]
    - [El Carmel, Pedralbes, taxi, 25]
    - [El Carmel, Sant Gervasi, taxi, 15]
    - [El Carmel, Tibidabo, taxi, 25]
    - [Tibidabo, Sant Gervasi, cable-car, 30]
    - [Tibidabo, Eixample, train, 55]
    - [Tibidabo, Gràcia, train, 50]
    - [Tibidabo, Gothic Quarter, train, 65]
    - [Tibidabo, El Raval, train, 60]
    - [Tibidabo, El Born, train, 70]
    - [Tibidabo, Sant Antoni, train, 65]
    - [Tibidabo, Sagrada Família district, train, 65]
    - [Tibidabo, Barceloneta, taxi, 40]
    - [Tibidabo, Poblenou, taxi, 40]
    - [Tibidabo, Poble-sec, taxi, 40]
    - [Tibidabo, Montjuïc, taxi, 40]
    - [Tibidabo, Plaça d'Espanya, taxi, 35]
    - [Tibidabo, Pedralbes, taxi, 25]
    - [Montjuïc, Gothic Quarter, metro, 35]
    - [Montjuïc, El Raval, metro, 30]
    - [Montjuïc, El Born, metro, 40]
    - [Montjuïc, Eixample, metro, 35]
    - [Montjuïc, Gràcia, metro, 40]
    - [Montjuïc, Sagrada Família district, metro, 40]
    - [Montjuïc, Sant Antoni, metro, 30]
    - [Montjuïc, Poblenou, metro, 50]
    - [Montjuïc, Pedralbes, metro, 50]
    - [Montjuïc, Sant Gervasi, metro, 55]
    - [Montjuïc, Plaça d'Espanya, bus, 20]
    - [Montjuïc, Barceloneta, taxi, 20]
    - [Montjuïc, Poble-sec, walk, 18]
    - [Sant Gervasi, Eixample, train, 30]
    - [Sant Gervasi, Gràcia, train, 30]
    - [Sant Gervasi, Gothic Quarter, train, 40]
    - [Sant Gervasi, El Raval, train, 40]
    - [Sant Gervasi, El Born, train, 45]
areas:
  - { name: Eixample, aka: [L'Eixample, Dreta de l'Eixample, Quadrat d'Or, Ensanche], at: [41.3915, 2.1645], stay: true,
      about: "The nineteenth-century grid of cut-off corners and Modernista mansions, and the easiest place to stay." }
  - { name: Gothic Quarter, aka: [Barri Gòtic, Barrio Gótico, El Gòtic, Ciutat Vella], at: [41.3825, 2.1765], stay: true,
      about: "The Roman and medieval core east of La Rambla, central to everything and noisy at night." }
  - { name: El Born, aka: [La Ribera, Born, Sant Pere], at: [41.3850, 2.1820], stay: true,
      about: "The medieval merchants' quarter, now small shops and wine bars beside the park." }
  - { name: Gràcia, aka: [Vila de Gràcia], at: [41.4025, 2.1565], stay: true,
      about: "A separate town until 1897, whose life still goes on in its small squares." }
  - { name: Sagrada Família district, aka: [Sant Pau, Fort Pienc], at: [41.4050, 2.1750],
      about: Ordinary residential blocks between Gaudí's basilica and the old hospital of Sant Pau. }
  - { name: El Raval, aka: [Raval], at: [41.3805, 2.1690],
      about: "A dense, mixed quarter west of La Rambla, with art museums at the top and rougher streets near the port." }
  - { name: Barceloneta, aka: [La Barceloneta, Port Vell], at: [41.3795, 2.1880],
      about: "The fishermen's narrow streets, between the old harbour and the beach." }
  - { name: Montjuïc, aka: [Montjuich], at: [41.3665, 2.1610],
      about: "A hill of gardens, museums and Olympic grounds above the port, reached by funicular from Paral·lel." }
  - { name: Plaça d'Espanya, aka: [Plaza de España, Espanya, Sants], at: [41.3715, 2.1505],
      about: "The avenue, fountains and palaces of the 1929 exhibition, at the foot of Montjuïc." }
  - { name: Poble-sec, aka: [El Poble-sec, Poble Sec, Paral·lel], at: [41.3735, 2.1650],
      about: Sloping streets of bars and old theatres below Montjuïc. }
  - { name: Sant Antoni, aka: [San Antonio], at: [41.3785, 2.1615],
      about: "A low-key corner of the grid, with vermouth bars round an iron market." }
  - { name: El Carmel, aka: [Carmel, La Salut, Park Güell area], at: [41.4160, 2.1560],
      about: "The steep hills behind Gràcia, with Park Güell on one side and old gun platforms on top." }
  - { name: Poblenou, aka: [El Poblenou, Glòries, Sant Martí], at: [41.4000, 2.1970],
      about: "Former mills turned studios, with a rambla of its own and the better beaches." }
  - { name: Pedralbes, aka: [Les Corts], at: [41.3880, 2.1180],
      about: "The leafy, well-off west, from the football ground up to a Gothic convent." }
  - { name: Sant Gervasi, aka: [Sarrià-Sant Gervasi, Bonanova], at: [41.4110, 2.1310],
      about: Villas and schools on the first slopes of the Collserola hills. }
  - { name: Tibidabo, aka: [Collserola], at: [41.4220, 2.1190],
      about: "The 512-metre summit behind the city, reached by train, bus and funicular in turn." }
hubs:
  - { name: Barcelona Airport, aka: [El Prat, Josep Tarradellas Barcelona-El Prat Airport, Aeroport del Prat, Aeropuerto de Barcelona],
      is: airport, code: BCN, at: [41.2890, 2.0740], by: bus, minutes: 45,
      how: "The Aerobús runs day and night from both terminals to Plaça de Catalunya. Going back, take A1 for Terminal 1 and A2 for Terminal 2." }
  - { name: Girona Airport, aka: [Girona-Costa Brava Airport, Barcelona Girona],
      is: airport, code: GRO, at: [41.9010, 2.7606], by: bus, minutes: 100,
      how: Sagalés coaches are timed to the flights and take about 75 minutes to Estació del Nord. }
  - { name: Reus Airport, aka: [Aeroport de Reus, Barcelona Reus],
      is: airport, code: REU, at: [41.1474, 1.1672], by: bus, minutes: 120,
      how: A coach meets some flights and runs to Sants. Otherwise take a taxi to Reus or Tarragona for the train. }
  - { name: Sants station, aka: [Barcelona Sants, Estació de Sants, Sants Estació, Sants],
      is: station, at: [41.3791, 2.1400], by: metro, minutes: 20,
      how: "Take metro line 3 or 5. Luggage is scanned for fast trains, so arrive 30 minutes early." }
  - { name: Passeig de Gràcia station, aka: [Barcelona Passeig de Gràcia, Passeig de Gràcia railway station],
      is: station, at: [41.3922, 2.1651], by: walk, minutes: 10,
      how: Regional and airport trains stop beneath the street outside Casa Batlló. }
  - { name: França station, aka: [Estació de França, Estación de Francia, Barcelona França],
      is: station, at: [41.3844, 2.1855], by: metro, minutes: 20,
      how: "Barceloneta on line 4 is five minutes away on foot, and El Born is across the road." }
  - { name: Barcelona Nord coach station, aka: [Estació del Nord, Estación del Norte, Barcelona Nord],
      is: coach, at: [41.3943, 2.1828], by: metro, minutes: 15,
      how: "Arc de Triomf on line 1 is a short walk away, two stops from Plaça de Catalunya." }
  - { name: Sants coach station, aka: [Estació d'Autobusos de Sants, Sants bus station],
      is: coach, at: [41.3803, 2.1390], by: metro, minutes: 20,
      how: "The bays are on Carrer de Viriat, beside the railway station and its metro." }
  - { name: Barcelona cruise port, aka: [Moll Adossat, Port de Barcelona, Port of Barcelona, Cruise terminal],
      is: port, at: [41.3560, 2.1760], by: taxi, minutes: 25,
      how: "The terminals are too far out to walk. Take a taxi, or the port shuttle to the foot of La Rambla." }
  - { name: Barcelona ferry terminal, aka: [Terminal Drassanes, Moll de Sant Bertran, Moll de Barcelona],
      is: port, at: [41.3720, 2.1785], by: metro, minutes: 25,
      how: Boats for the Balearics leave ten minutes' walk from Drassanes on line 3. Check the quay on your ticket. }
dishes:
  - { name: pa amb tomàquet, for: snack, diets: [vegetarian, vegan], about: "Toasted bread rubbed with ripe tomato, oil and salt, which comes with nearly everything." }
  - { name: fideuà, for: meal, about: "Short noodles cooked like paella in fish stock, with a spoonful of allioli." }
  - { name: arròs negre, for: meal, about: "Rice blackened with cuttlefish ink, eaten at lunch and usually made for two." }
  - { name: botifarra amb mongetes, for: meal, about: A grilled pork sausage with white beans fried in its fat. }
  - { name: escalivada, for: meal, diets: [vegetarian, vegan, gluten-free], about: "Aubergine, peppers and onion roasted in embers, peeled and served cool in oil." }
  - { name: calçots, for: meal, diets: [vegetarian, vegan], about: "Long onions charred over vine cuttings and dipped in romesco, from January to March." }
  - { name: a bomba, for: snack, about: "A fried ball of potato and mince under hot sauce and allioli, invented in Barceloneta." }
  - { name: crema catalana, for: snack, diets: [vegetarian], about: "Custard scented with lemon and cinnamon, under burnt sugar." }
  - { name: vermut, for: drink, about: "Red vermouth from the barrel, with ice and an olive, drunk before Sunday lunch." }
  - { name: cava, for: drink, about: "Sparkling wine from the Penedès, an hour away; brut nature is the driest." }
sights:
  - { name: Sagrada Família, aka: [La Sagrada Família, the Sagrada, Basílica de la Sagrada Família, Church of the Holy Family, Gaudí's cathedral],
      is: church, area: Sagrada Família district, at: [41.4036, 2.1744], fame: 5, minutes: 120, tags: [architecture, religion, art], setting: indoor, price: 3,
      hours: "Mo-Sa 09:00-18:00; Su 10:30-18:00; Mar,Oct Mo-Fr 09:00-19:00; Mar,Oct Su 10:30-19:00; Apr-Sep Mo-Fr 09:00-20:00; Apr-Sep Su 10:30-20:00; Jan 1,Jan 6,Dec 25,Dec 26 09:00-14:00", book: required, everyDay: true, daylight: true,
      why: A stone forest flooded with colour,
      about: "Gaudí's basilica, under construction since 1882 and now the tallest church in the world.",
      tip: "Tickets are sold only online, often weeks ahead. The light is blue and green before noon, and red and gold after." }
  - { name: Park Güell, aka: [Parc Güell, Parque Güell, Guell Park, Gaudí park],
      is: park, area: El Carmel, at: [41.4139, 2.1527], fame: 5, minutes: 105, tags: [architecture, nature, views, art], setting: outdoor, price: 2,
      hours: "09:30-17:30; Feb 15-Mar 09:30-18:00; Apr-Oct 24 09:30-19:30", best: morning, kids: great, effort: moderate, book: required, everyDay: true,
      why: The mosaic lizard and the serpent bench,
      about: "A failed housing estate that Gaudí gave gingerbread lodges, leaning viaducts and a terrace above the city.",
      tip: Bus 24 stops at the upper gate and saves a steep 20 minutes from the metro. }
  - { name: Casa Batlló, aka: [Batlló House, House of Bones, Batlló],
      is: landmark, area: Eixample, at: [41.3917, 2.1649], fame: 5, minutes: 80, tags: [architecture, art], setting: indoor, price: 3,
      hours: "09:00-20:00", book: advised, everyDay: true, kids: great,
      why: A house with a dragon's back for a roof,
      about: "Gaudí's remodelling of a plain block, with bone-like columns and a light well tiled in deepening blues.",
      tip: "It costs more at the door, and the cheapest ticket may leave out the roof." }
  - { name: Gothic Quarter lanes, aka: [Gothic Quarter, Barri Gòtic, Barrio Gótico, Plaça Sant Felip Neri, Carrer del Bisbe],
      is: quarter, area: Gothic Quarter, at: [41.3830, 2.1765], fame: 5, minutes: 90, tags: [history, architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7",
      why: Roman walls and medieval alleys,
      about: "The old centre, from Plaça del Rei by the Jewish Call to the shrapnel-scarred square of Sant Felip Neri.",
      tip: Four columns of the temple of Augustus hide in a courtyard at Carrer del Paradís 10. }
  - { name: La Pedrera, aka: [Casa Milà, Milà House, the Pedrera],
      is: landmark, area: Eixample, at: [41.3953, 2.1619], fame: 5, minutes: 90, tags: [architecture, art, views], setting: mixed, price: 3,
      hours: "09:00-18:30; Mar 7-Nov 5 09:00-20:30; Jan 1 11:00-18:30; Dec 25 off", book: advised, everyDay: true,
      why: A rooftop of chimneys like helmeted guards,
      about: "Gaudí's last house, a rippling stone block with a furnished flat and an attic like a whale's ribcage.",
      tip: "The roof closes in rain, and the house for a week in mid-January." }
  - { name: La Boqueria, aka: [Mercat de la Boqueria, Boqueria Market, Mercat de Sant Josep],
      is: market, area: El Raval, at: [41.3818, 2.1717], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0,
      hours: "Mo-Sa 08:00-20:30; Jan 6,May 1,Sep 11,Dec 26 off", best: morning, kids: great,
      why: "Hams, shellfish and pyramids of fruit",
      about: "The great iron-roofed market off La Rambla, with counter bars that cook what the stalls sell.",
      tip: Prices fall as you go further in. The fish stalls are mostly shut on Mondays. }
  - { name: La Rambla, aka: [Las Ramblas, Les Rambles, the Ramblas],
      is: quarter, area: Gothic Quarter, at: [41.3815, 2.1730], fame: 4, minutes: 40, tags: [local-life, history], setting: outdoor, price: 0,
      hours: "24/7",
      why: The promenade from the centre to the port,
      about: "A little over a kilometre of plane trees and kiosks, with a Miró mosaic underfoot halfway down.",
      tip: "Keep your phone out of sight, and do not eat at the terraces." }
  - { name: Picasso Museum, aka: [Museu Picasso, Museo Picasso],
      is: gallery, area: El Born, at: [41.3852, 2.1809], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-19:00; Apr 15-Sep Tu-Su 09:00-20:00; May 1,Jun 24 off", book: advised,
      why: How a boy prodigy became Picasso,
      about: "His student years, the Blue Period and 58 variations on Las Meninas, in five Gothic mansions." }
  - { name: Barcelona Cathedral, aka: [Catedral de Barcelona, La Seu, Cathedral of the Holy Cross and Saint Eulalia],
      is: church, area: Gothic Quarter, at: [41.3840, 2.1762], fame: 4, minutes: 60, tags: [religion, architecture, history], setting: indoor, price: 2,
      hours: "Mo-Fr 09:30-18:30; Sa 09:30-17:15; Su 14:00-17:00",
      why: Thirteen geese in a Gothic cloister,
      about: "The city's medieval cathedral, with painted choir stalls and a lift to the roof.",
      tip: Shoulders and knees must be covered. }
  - { name: Palau de la Música Catalana, aka: [Palau de la Música, Palace of Catalan Music],
      is: landmark, area: El Born, at: [41.3876, 2.1753], fame: 4, minutes: 60, tags: [architecture, music, art], setting: indoor, price: 2,
      hours: "09:00-15:30", book: advised, best: morning,
      why: A concert hall under a drop of glass sun,
      about: "Domènech i Montaner's hall of 1908 for a choral society, covered in mosaic roses and plaster horses." }
  - { name: Barceloneta Beach, aka: [Platja de la Barceloneta, Playa de la Barceloneta, the beach],
      is: beach, area: Barceloneta, at: [41.3785, 2.1925], fame: 4, minutes: 80, tags: [beach, local-life], setting: outdoor, price: 0,
      hours: "24/7", kids: great, best: afternoon,
      why: Sand and a promenade beside the old town,
      about: "The nearest and busiest beach, good for a walk all year and for swimming from June to early October.",
      tip: Never leave a bag unwatched. }
  - { name: Santa Maria del Mar, aka: [Basílica de Santa Maria del Mar, Cathedral of the Sea],
      is: church, area: El Born, at: [41.3837, 2.1820], fame: 4, minutes: 35, tags: [architecture, religion, history], setting: indoor, price: 1,
      hours: "Mo-Sa 10:00-20:30; Su 13:30-20:30",
      why: Catalan Gothic at its barest and best,
      about: "A wide, slender-pillared church built in 54 years, with stone that the dock porters carried from Montjuïc." }
  - { name: National Art Museum of Catalonia, aka: [Museu Nacional d'Art de Catalunya, MNAC, Palau Nacional],
      is: gallery, area: Plaça d'Espanya, at: [41.3685, 2.1535], fame: 4, minutes: 135, tags: [art, history, views], setting: indoor, price: 2,
      hours: "Tu-Sa 10:00-18:00; May-Sep Tu-Sa 10:00-20:00; Su 10:00-15:00; May 1 off",
      why: Whole painted apses from the Pyrenees,
      about: "Romanesque murals, Gothic altarpieces and Gaudí's furniture, in the domed palace of the 1929 exhibition.",
      tip: Outdoor escalators do most of the climb from the square. }
  - { name: El Born lanes, aka: [El Born, La Ribera, Passeig del Born],
      is: quarter, area: El Born, at: [41.3846, 2.1828], fame: 4, minutes: 60, tags: [shopping, local-life, history], setting: outdoor, price: 0,
      hours: "10:30-22:00", best: afternoon, everyDay: true,
      why: Guild streets full of small makers,
      about: "Alleys named after hatters and mirror makers, round a promenade where jousts were held.",
      tip: "Step into the old iron market, which shelters the streets razed after the siege of 1714." }
  - { name: Montjuïc Castle, aka: [Castell de Montjuïc, Castillo de Montjuïc],
      is: castle, area: Montjuïc, at: [41.3634, 2.1662], fame: 4, minutes: 65, tags: [history, views], setting: outdoor, price: 2,
      hours: "10:00-18:00; Mar-Oct 10:00-20:00", kids: great, daylight: true,
      why: Ramparts above the port and the sea,
      about: An eighteenth-century fortress that more often bombarded and jailed the city than defended it.,
      tip: "Come up by cable car or bus 150, and walk down through the gardens." }
  - { name: Joan Miró Foundation, aka: [Fundació Joan Miró, Miró Museum, Fundación Miró],
      is: gallery, area: Montjuïc, at: [41.3686, 2.1599], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-19:00; Apr-Oct Tu-Sa 10:00-20:00; Dec 26 off",
      why: Miró's stars and birds in white rooms,
      about: "The artist's own gift to the city, with a huge tapestry and a sculpture roof, in a building by his friend Sert." }
  - { name: Ciutadella Park, aka: [Parc de la Ciutadella, Parque de la Ciudadela],
      is: park, area: El Born, at: [41.3881, 2.1873], fame: 3, minutes: 60, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "10:00-22:30", kids: great, best: afternoon, everyDay: true,
      why: "Rowing boats, parrots and a stone mammoth",
      about: "The old town's park, with a gilded cascade on which the student Gaudí worked." }
  - { name: Sant Pau, aka: [Recinte Modernista de Sant Pau, Hospital de Sant Pau, Sant Pau Art Nouveau Site],
      is: landmark, area: Sagrada Família district, at: [41.4117, 2.1744], fame: 3, minutes: 85, tags: [architecture, history, art], setting: mixed, price: 2,
      hours: "09:30-17:00; Apr-Oct 09:30-18:30; Dec 25 off", everyDay: true,
      why: A hospital built like a tiled garden city,
      about: "Domed pavilions among orange trees, joined by tunnels, which took patients until 2009.",
      tip: Avinguda de Gaudí leads here from the Sagrada Família in under 15 minutes. }
  - { name: Bunkers del Carmel, aka: [Turó de la Rovira, Carmel Bunkers, the Bunkers],
      is: viewpoint, area: El Carmel, at: [41.4193, 2.1617], fame: 3, minutes: 50, tags: [views, history], setting: outdoor, price: 0,
      hours: "09:00-17:30; Apr-Oct 09:00-19:30", best: sunset, effort: moderate, daylight: true, everyDay: true,
      why: "The whole grid, laid out to the sea",
      about: "The concrete platforms of a Civil War anti-aircraft battery, with a view in every direction.",
      tip: "The summit is fenced off at closing time, which in summer is well before the sun goes down." }
  - { name: Passeig de Gràcia, aka: [Paseo de Gracia, Block of Discord, Illa de la Discòrdia],
      is: quarter, area: Eixample, at: [41.3925, 2.1648], fame: 3, minutes: 45, tags: [architecture, shopping], setting: outdoor, price: 0,
      hours: "24/7",
      why: Rival mansions and the smartest shops,
      about: "The avenue on which rich families competed through their architects, paved with Gaudí's sea-creature tiles." }
  - { name: Gràcia squares, aka: [Gràcia, Plaça de la Vila de Gràcia, Plaça de la Virreina, Carrer de Verdi],
      is: quarter, area: Gràcia, at: [41.4030, 2.1572], fame: 3, minutes: 75, tags: [local-life, shopping], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: Village life in the middle of the city,
      about: A walk from the clock tower of Plaça de la Vila up Carrer de Verdi to the church steps of La Virreina.,
      tip: The streets compete in home-made decorations for a week from 15 August. }
  - { name: Montjuïc cable car, aka: [Telefèric de Montjuïc, Teleférico de Montjuïc],
      is: ride, area: Montjuïc, at: [41.3689, 2.1634], fame: 3, minutes: 25, tags: [views], setting: mixed, price: 2,
      hours: "10:00-18:00; Mar-May,Oct 10:00-19:00; Jun-Sep 10:00-21:00", kids: great, daylight: true, everyDay: true,
      why: Over the treetops to the castle,
      about: "Small cabins climb from the top of the funicular, with the city opening out behind.",
      tip: "It stops for a few weeks of maintenance, usually in February." }
  - { name: Camp Nou and Barça Museum, aka: [Camp Nou, Spotify Camp Nou, FC Barcelona Museum, Nou Camp, Barça stadium],
      is: stadium, area: Pedralbes, at: [41.3809, 2.1215], fame: 3, minutes: 105, tags: [sport, history], setting: indoor, price: 3,
      hours: "10:00-18:00; Apr-Oct 15 09:30-19:00", kids: great, book: advised,
      why: Barça's trophies and Messi's golden boots,
      about: "The club's museum and wraparound film show, beside the stadium that is being rebuilt in stages.",
      tip: "What a ticket shows of the ground depends on the works, and hours are shorter on match days." }
  - { name: Casa Vicens, aka: [Vicens House, Casa Vicens Gaudí],
      is: landmark, area: Gràcia, at: [41.4035, 2.1507], fame: 3, minutes: 65, tags: [architecture, art], setting: indoor, price: 2,
      hours: "09:30-18:00; Apr-Oct 09:30-20:00; Jan 6 off",
      why: "Gaudí's first house, in marigold tiles",
      about: "A Moorish-looking summer villa of the 1880s, with a blue smoking room and few visitors." }
  - { name: Barcelona History Museum, aka: [MUHBA, Museu d'Història de Barcelona, Plaça del Rei],
      is: museum, area: Gothic Quarter, at: [41.3840, 2.1777], fame: 3, minutes: 80, tags: [history, architecture], setting: indoor, price: 1,
      hours: "Tu-Sa 10:00-19:00; Su 10:00-20:00; May 1,Jun 24 off",
      why: Roman streets beneath the royal palace,
      about: "Walkways cross the laundries, wine vats and fish-sauce works of Barcino, and come up in the kings' great hall." }
  - { name: Santa Caterina Market, aka: [Mercat de Santa Caterina],
      is: market, area: El Born, at: [41.3863, 2.1785], fame: 3, minutes: 35, tags: [food, architecture, local-life], setting: indoor, price: 0,
      hours: "Mo,We,Sa 07:30-15:00; Tu,Th,Fr 07:30-20:00; Aug Mo-Sa 07:30-15:00", best: morning,
      why: A working market under a wave of tiles,
      about: "The neighbours' alternative to the Boqueria, with a roof in the colours of a fruit stall." }
  - { name: Arc de Triomf, aka: [Arco de Triunfo, Triumphal Arch],
      is: landmark, area: El Born, at: [41.3911, 2.1806], fame: 3, minutes: 20, tags: [architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7",
      why: A red-brick gateway to the 1888 fair,
      about: A Moorish-style arch at the head of a palm-lined walk used by skaters and bubble blowers. }
  - { name: Plaça Reial, aka: [Plaza Real, Royal Square],
      is: square, area: Gothic Quarter, at: [41.3801, 2.1753], fame: 3, minutes: 20, tags: [architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7",
      why: "Palms, arcades and Gaudí's lamp posts",
      about: "An enclosed square of the 1850s, a few steps off La Rambla." }
  - { name: Port Vell and the Columbus Monument, aka: [Port Vell, Columbus Monument, Mirador de Colom, Rambla de Mar],
      is: quarter, area: Barceloneta, at: [41.3762, 2.1790], fame: 3, minutes: 40, tags: [views, history], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: Masts and boardwalks in the old harbour,
      about: "From the column at the foot of La Rambla, a quay and a swing bridge lead round the yacht basin." }
  - { name: Tibidabo summit, aka: [Tibidabo, Temple Expiatori del Sagrat Cor, Sagrat Cor, Temple of the Sacred Heart],
      is: viewpoint, area: Tibidabo, at: [41.4221, 2.1188], fame: 3, minutes: 60, tags: [views, religion], setting: mixed, price: 1,
      hours: "10:30-18:00; Apr-Sep 10:30-20:00", best: sunset, daylight: true,
      why: "The highest view, out to Montserrat",
      about: "A church on the mountain top, with a lift and stairs to the feet of its bronze Christ.",
      tip: The funicular runs only when the funfair's terrace is open; bus 111 from Vallvidrera runs all year. }
  - { name: Tibidabo Amusement Park, aka: [Parc d'Atraccions Tibidabo, Tibidabo funfair],
      is: theme-park, area: Tibidabo, at: [41.4216, 2.1197], fame: 2, minutes: 210, tags: [adventure, views], setting: outdoor, price: 3,
      hours: "Mar-Dec Sa,Su 11:00-19:00; Jul-Aug We-Su 11:00-21:00", kids: great, book: advised,
      why: Vintage rides on the edge of a mountain,
      about: "A funfair more than a century old, with a red aeroplane from 1928 and a museum of automata." }
  - { name: CosmoCaixa, aka: [CosmoCaixa Barcelona, Science Museum, Museu de la Ciència],
      is: museum, area: Sant Gervasi, at: [41.4131, 2.1314], fame: 3, minutes: 150, tags: [science, animals, nature], setting: indoor, price: 1,
      hours: "10:00-20:00; Jan 6 off", kids: great,
      why: "A flooded Amazon forest, indoors",
      about: "A large hands-on science museum with a planetarium, live caimans and tropical rain." }
  - { name: Barcelona Aquarium, aka: [L'Aquàrium de Barcelona, Aquarium Barcelona, the aquarium],
      is: aquarium, area: Barceloneta, at: [41.3768, 2.1842], fame: 2, minutes: 95, tags: [animals, science], setting: indoor, price: 3,
      hours: "10:00-19:00; Jul-Aug 10:00-21:00", kids: great, everyDay: true,
      why: An 80-metre tunnel under the sharks,
      about: "Mediterranean tanks, penguins and a play floor for small children, on a pier in the old port." }
  - { name: Barcelona Zoo, aka: [Zoo de Barcelona, the zoo],
      is: zoo, area: El Born, at: [41.3868, 2.1895], fame: 1, minutes: 165, tags: [animals, nature], setting: outdoor, price: 2,
      hours: "10:00-17:30; Apr-Oct 24 10:00-19:00", kids: great,
      why: Gorillas and Komodo dragons in the park,
      about: "A compact, shady zoo of 1892 that takes up the seaward half of the Ciutadella." }
  - { name: Chocolate Museum, aka: [Museu de la Xocolata],
      is: museum, area: El Born, at: [41.3873, 2.1818], fame: 1, minutes: 45, tags: [food, history], setting: indoor, price: 1,
      hours: "Tu-Sa 10:00-19:00; Su 10:00-15:00", kids: great,
      why: The ticket is a bar of chocolate,
      about: "The pastry guild's small museum, with monuments and cartoon heroes sculpted in chocolate." }
  - { name: Natural Science Museum, aka: [Museu de Ciències Naturals de Barcelona, Museu Blau, Forum Building],
      is: museum, area: Poblenou, at: [41.4110, 2.2210], fame: 1, minutes: 90, tags: [science, animals], setting: indoor, price: 1,
      hours: "Tu-Fr 10:00-17:00; Sa,Su 10:00-19:00; Mar-Sep Tu-Su 10:00-19:00; May 1,Jun 24 off", kids: great,
      why: A whale skeleton in a blue triangle,
      about: "Fossils, minerals and stuffed animals in Herzog and de Meuron's Forum building, with a room for under-sevens." }
  - { name: Maritime Museum, aka: [Museu Marítim de Barcelona, Drassanes Reials, Barcelona Royal Shipyard],
      is: museum, area: El Raval, at: [41.3755, 2.1760], fame: 2, minutes: 80, tags: [history, architecture], setting: indoor, price: 2,
      hours: "10:00-20:00; Jan 6,Dec 26 off", kids: great,
      why: A royal galley in a Gothic shipyard,
      about: Medieval stone sheds holding a 60-metre copy of the flagship that was built here and fought at Lepanto. }
  - { name: MACBA, aka: [Museu d'Art Contemporani de Barcelona, Barcelona Museum of Contemporary Art],
      is: gallery, area: El Raval, at: [41.3832, 2.1668], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Mo,We-Fr 11:00-19:30; Sa 10:00-20:00; Su 10:00-15:00", kids: dull,
      why: "Art since 1950, with skaters outside",
      about: "Richard Meier's white ramps hold changing, often political displays." }
  - { name: CCCB, aka: [Centre de Cultura Contemporània de Barcelona],
      is: gallery, area: El Raval, at: [41.3839, 2.1668], fame: 1, minutes: 75, tags: [art, science], setting: indoor, price: 1,
      hours: "Tu-Su 11:00-20:00", kids: dull,
      why: "Exhibitions about ideas, in a poorhouse",
      about: "Large shows on subjects from comics to artificial intelligence, round a courtyard with a mirrored wall." }
  - { name: Moco Museum, aka: [Moco Barcelona, Moco],
      is: gallery, area: El Born, at: [41.3847, 2.1815], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 2,
      hours: "10:00-20:00", everyDay: true,
      why: "Banksy, Warhol and mirror rooms",
      about: "A small private collection of street and pop art, in a mansion near the Picasso Museum." }
  - { name: Tàpies Museum, aka: [Museu Tàpies, Fundació Antoni Tàpies],
      is: gallery, area: Eixample, at: [41.3916, 2.1637], fame: 1, minutes: 55, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Sa 10:00-19:00; Su 10:00-15:00; Jan 6 off", kids: dull,
      why: Sand and rag paintings under a wire cloud,
      about: "Antoni Tàpies's own foundation, in an early Modernista publishing house." }
  - { name: CaixaForum, aka: [CaixaForum Barcelona, Casaramona factory],
      is: gallery, area: Plaça d'Espanya, at: [41.3713, 2.1497], fame: 2, minutes: 75, tags: [art, architecture], setting: indoor, price: 1,
      hours: "10:00-20:00; Jan 6 off",
      why: Touring shows in a Modernista mill,
      about: A turreted brick textile factory that borrows exhibitions from the Prado and the British Museum. }
  - { name: Barcelona Pavilion, aka: [Mies van der Rohe Pavilion, Pavelló Mies van der Rohe, German Pavilion],
      is: landmark, area: Plaça d'Espanya, at: [41.3705, 2.1500], fame: 2, minutes: 30, tags: [architecture], setting: mixed, price: 2,
      hours: "10:00-18:00; Mar-Oct 10:00-20:00", kids: dull,
      why: "Onyx, glass, water and almost nothing else",
      about: "A faithful rebuilding of Mies van der Rohe's German pavilion of 1929, with the chairs that he designed for it." }
  - { name: Poble Espanyol, aka: [Spanish Village, Pueblo Español],
      is: museum, area: Plaça d'Espanya, at: [41.3688, 2.1475], fame: 2, minutes: 105, tags: [architecture, shopping, art], setting: outdoor, price: 2,
      hours: "10:00-20:00", kids: great, everyDay: true,
      why: All Spain's streets in one mock village,
      about: "Copies of 117 buildings made for the 1929 exhibition, with glassblowers and potters at work in them." }
  - { name: Las Arenas rooftop, aka: [Arenas de Barcelona, Les Arenes, Las Arenas],
      is: viewpoint, area: Plaça d'Espanya, at: [41.3763, 2.1493], fame: 2, minutes: 30, tags: [views, shopping, architecture], setting: mixed, price: 0,
      hours: "10:00-22:00", best: sunset,
      why: A walk round the top of an old bullring,
      about: "The ring is now a shopping centre, whose roof looks up the avenue to the Palau Nacional.",
      tip: "The escalators inside are free, unlike the glass lift outside." }
  - { name: Olympic Ring, aka: [Anella Olímpica, Estadi Olímpic Lluís Companys, Olympic Stadium],
      is: stadium, area: Montjuïc, at: [41.3648, 2.1545], fame: 2, minutes: 45, tags: [sport, architecture, views], setting: outdoor, price: 0,
      hours: "10:00-18:00; Apr-Oct 10:00-20:00", daylight: true,
      why: Where an arrow lit the flame in 1992,
      about: "The stadium and its windswept esplanade, under Calatrava's white communications tower." }
  - { name: Barcelona Botanical Garden, aka: [Jardí Botànic de Barcelona, Botanical Garden of Barcelona],
      is: garden, area: Montjuïc, at: [41.3622, 2.1577], fame: 2, minutes: 70, tags: [nature, views], setting: outdoor, price: 1,
      hours: "10:00-17:00; Feb,Mar 10:00-18:00; Apr-Oct 10:00-19:00; May 1,Jun 24 off", effort: moderate,
      why: The plants of five Mediterranean climates,
      about: "Zigzag paths lead through Chile, California, South Africa and Australia on an open hillside." }
  - { name: Mossèn Costa i Llobera Gardens, aka: [Jardins de Mossèn Costa i Llobera, Cactus garden],
      is: garden, area: Montjuïc, at: [41.3680, 2.1720], fame: 2, minutes: 45, tags: [nature, views], setting: outdoor, price: 0,
      hours: "10:00-18:00; Apr-Oct 10:00-20:00", effort: moderate,
      why: Giant cacti above the cruise ships,
      about: "Hundreds of kinds of succulent, on the warm seaward cliff of Montjuïc below the Miramar terrace." }
  - { name: Pedralbes Palace Gardens, aka: [Jardins del Palau de Pedralbes, Palau Reial de Pedralbes],
      is: garden, area: Pedralbes, at: [41.3875, 2.1175], fame: 1, minutes: 40, tags: [nature, history], setting: outdoor, price: 0,
      hours: "10:00-18:00; Apr-Oct 10:00-20:00",
      why: "Cedars, bamboo and a small Gaudí fountain",
      about: "The shady grounds of a former royal residence, once part of the Güell family's estate.",
      tip: "Gaudí's iron dragon gate is round the corner, on Avinguda de Pedralbes." }
  - { name: Pedralbes Monastery, aka: [Monestir de Pedralbes, Monastery of Pedralbes],
      is: church, area: Pedralbes, at: [41.3956, 2.1122], fame: 2, minutes: 80, tags: [history, religion, art], setting: mixed, price: 1,
      hours: "Tu-Su 10:00-14:00; Sa,Su 10:00-17:00; Apr-Sep Tu-Fr 10:00-17:00; Apr-Sep Sa,Su 10:00-19:00; May 1,Jun 24 off",
      why: "A three-storey cloister, and silence",
      about: "A queen's convent of 1327, with its kitchens, herb garden and a chapel painted in the manner of Giotto." }
  - { name: Palau Güell, aka: [Güell Palace, Palacio Güell],
      is: palace, area: El Raval, at: [41.3789, 2.1742], fame: 3, minutes: 65, tags: [architecture, art, history], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-17:30; Apr-Sep Tu-Su 10:00-20:00; Jan 6,Dec 26 off",
      why: "Young Gaudí, with no limit on the budget",
      about: "A dark, rich town house that rises from brick stables through a starry dome to twenty mosaic chimneys." }
  - { name: Casa Amatller, aka: [Amatller House, Casa Museu Amatller],
      is: museum, area: Eixample, at: [41.3915, 2.1651], fame: 2, minutes: 55, tags: [architecture, history], setting: indoor, price: 2,
      hours: "10:00-19:00", kids: dull,
      why: "A chocolate maker's flat, intact from 1900",
      about: "The step-gabled neighbour of Casa Batlló, by Puig i Cadafalch, which has kept all its furniture." }
  - { name: Torre Bellesguard, aka: [Bellesguard, Casa Figueres],
      is: landmark, area: Sant Gervasi, at: [41.4096, 2.1268], fame: 1, minutes: 65, tags: [architecture, history], setting: mixed, price: 2,
      hours: "Tu-Su 10:00-15:00; Jan 6,Dec 26 off", best: morning,
      why: The Gaudí that hardly anyone visits,
      about: "A slate castle of a house, on the ruins of a medieval king's retreat, with a dragon's face in its roof." }
  - { name: Sant Antoni Market, aka: [Mercat de Sant Antoni],
      is: market, area: Sant Antoni, at: [41.3786, 2.1621], fame: 2, minutes: 45, tags: [food, local-life, architecture], setting: indoor, price: 0,
      hours: "Mo-Sa 08:00-20:00; Su 08:30-14:00", best: morning,
      why: An iron market that fills a whole block,
      about: A cross-shaped hall of 1882 that sells food on weekdays and gives way to old books and comics on Sundays. }
  - { name: Els Encants, aka: [Mercat dels Encants, Encants Vells, Encants flea market],
      is: market, area: Poblenou, at: [41.4010, 2.1860], fame: 2, minutes: 60, tags: [shopping, local-life, architecture], setting: mixed, price: 0,
      hours: "Mo,We,Fr,Sa 09:00-20:00", best: morning,
      why: A flea market under a mirrored canopy,
      about: "House clearances are heaped on the ground floor, with fabrics and tools on the ramps above." }
  - { name: Mirador Torre Glòries, aka: [Torre Glòries, Torre Agbar],
      is: viewpoint, area: Poblenou, at: [41.4035, 2.1894], fame: 2, minutes: 55, tags: [views, architecture], setting: indoor, price: 2,
      hours: "We-Mo 09:30-18:30; Apr-Oct 15 10:00-21:00", best: sunset,
      why: Eye to eye with the Sagrada's spires,
      about: A glass dome on the thirtieth floor of Jean Nouvel's bullet-shaped tower. }
  - { name: Design Museum, aka: [Museu del Disseny de Barcelona, Disseny Hub, DHub],
      is: museum, area: Poblenou, at: [41.4025, 2.1880], fame: 1, minutes: 80, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-20:00; May 1,Jun 24 off", kids: dull,
      why: "Corsets, posters and the Spanish mop",
      about: "Floors of fashion, ceramics, graphics and everyday objects, in a building that locals call the stapler." }
  - { name: Rambla del Poblenou, aka: [Poblenou],
      is: quarter, area: Poblenou, at: [41.4000, 2.2025], fame: 2, minutes: 50, tags: [local-life, food], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: The rambla that residents kept,
      about: "A tree-lined walk past old factories and café tables, ending at the sea." }
  - { name: Bogatell Beach, aka: [Platja del Bogatell, Playa de Bogatell],
      is: beach, area: Poblenou, at: [41.3940, 2.2070], fame: 2, minutes: 130, tags: [beach, sport], setting: outdoor, price: 0,
      hours: "May-Oct 15 08:00-21:00", kids: great, best: afternoon,
      why: "Cleaner, calmer sand than Barceloneta",
      about: "A family beach with volleyball nets, showers and summer lifeguards." }
  - { name: El Raval streets, aka: [El Raval, Rambla del Raval, Antic Hospital de la Santa Creu],
      is: quarter, area: El Raval, at: [41.3805, 2.1695], fame: 2, minutes: 50, tags: [local-life, shopping, art], setting: outdoor, price: 0,
      hours: "10:00-20:00", everyDay: true,
      why: Record shops and Botero's fat cat,
      about: A walk from Carrer dels Tallers through a medieval hospital's orange-tree court to the Rambla del Raval. }
  - { name: Las Golondrinas, aka: [Golondrinas, Harbour cruise, Boat trip],
      is: boat, area: Barceloneta, at: [41.3755, 2.1787], fame: 2, minutes: 65, tags: [views], setting: outdoor, price: 2,
      hours: "11:15-16:30; Apr-Oct 11:15-19:30", kids: great, daylight: true,
      why: The skyline from a harbour boat,
      about: "Pleasure boats have left from below the Columbus column since 1888, for the port and the beachfront." }
  - { name: Magic Fountain, aka: [Font Màgica, Magic Fountain of Montjuïc, Fuente Mágica],
      is: show, area: Plaça d'Espanya, at: [41.3712, 2.1517], fame: 3, minutes: 35, tags: [music, views], setting: outdoor, price: 0,
      hours: "Apr,May,Oct Th-Sa 21:00-22:00; Jun-Sep We-Su 21:30-22:30; Mar,Nov,Dec Th-Sa 20:00-21:00", best: evening, kids: great,
      why: "Water, coloured light and loud music",
      about: A huge fountain of 1929 that dances below the floodlit Palau Nacional.,
      tip: "It is switched off in droughts and for trade fairs, so check the city's timetable that day." }
  - { name: Flamenco at Tablao Cordobés, aka: [Tablao Flamenco Cordobés, Flamenco show, Flamenco],
      is: show, area: Gothic Quarter, at: [41.3793, 2.1746], fame: 3, minutes: 75, tags: [music, nightlife], setting: indoor, price: 3,
      hours: "17:30-23:45", best: evening, book: advised,
      why: "Top flamenco dancers, unamplified",
      about: A vaulted room on La Rambla that has brought leading performers from Andalusia since 1970. }
  - { name: Jamboree, aka: [Jamboree Jazz Club],
      is: show, area: Gothic Quarter, at: [41.3797, 2.1755], fame: 2, minutes: 85, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "19:00-23:45", best: evening, kids: dull, book: advised,
      why: Jazz in a cellar under Plaça Reial,
      about: "A brick vault with live sets most nights since 1960, which turns into a dance club after midnight." }
  - { name: Concert at the Palau de la Música, aka: [Palau concert],
      is: show, area: El Born, at: [41.3875, 2.1752], fame: 2, minutes: 115, tags: [music, architecture], setting: indoor, price: 3,
      hours: "19:30-23:15", best: evening, kids: dull, book: required,
      why: Hear the hall as it was meant to be used,
      about: "Choirs, orchestras or Spanish guitar on most nights, in front of eighteen mosaic muses.",
      tip: "Starting times vary with the programme, so fix dinner round your ticket." }
  - { name: Paradiso, aka: [Paradiso cocktail bar, El Born cocktail bars],
      is: nightlife, area: El Born, at: [41.3837, 2.1837], fame: 2, minutes: 85, tags: [nightlife], setting: indoor, price: 2,
      hours: "17:00-02:30", best: evening, kids: no,
      why: Theatrical cocktails behind a fridge door,
      about: A curved wooden bar hidden at the back of a pastrami shop.,
      tip: Join the virtual queue at the door before dinner. }
  - { name: Plaça del Sol, aka: [Plaza del Sol, Gràcia bars],
      is: nightlife, area: Gràcia, at: [41.4016, 2.1567], fame: 2, minutes: 75, tags: [nightlife, local-life], setting: mixed, price: 1,
      hours: "18:00-01:00", best: evening, kids: dull,
      why: A beer on Gràcia's liveliest square,
      about: Terraces and small bars ring a square where students sit out on warm nights. }
  - { name: Carrer de Blai, aka: [Calle Blai, Blai street, Pintxos street],
      is: nightlife, area: Poble-sec, at: [41.3738, 2.1640], fame: 2, minutes: 75, tags: [nightlife, food, local-life], setting: mixed, price: 2,
      hours: "18:00-00:30", best: evening,
      why: "A bar crawl, one toothpick at a time",
      about: "A pedestrian street of cheap pintxo bars, where the bill is counted from the sticks on your plate." }
  - { name: Bar Marsella, aka: [Marsella],
      is: nightlife, area: El Raval, at: [41.3783, 2.1710], fame: 1, minutes: 60, tags: [nightlife, history], setting: indoor, price: 1,
      hours: "Tu-Su 19:00-01:30", best: evening, kids: no,
      why: Absinthe under a peeling ceiling,
      about: A bar of 1820 whose bottles and chandeliers seem not to have been dusted since.,
      tip: "The streets round it are seedy late at night, so leave by the Rambla del Raval." }
  - { name: Sala Apolo, aka: [Apolo],
      is: show, area: Poble-sec, at: [41.3744, 2.1696], fame: 1, minutes: 120, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "20:00-05:00", best: evening, kids: no, book: advised,
      why: Live bands in a red-lit old dance hall,
      about: A wooden-floored ballroom with concerts in the evening and club nights from about midnight. }
  - { name: Dry Martini, aka: [Dry Martini bar],
      is: nightlife, area: Eixample, at: [41.3928, 2.1540], fame: 1, minutes: 60, tags: [nightlife], setting: indoor, price: 2,
      hours: "17:00-02:00", best: evening, kids: no,
      why: White jackets and a tally of martinis,
      about: "A panelled cocktail bar of 1978, where a counter on the wall has passed a million." }
eateries:
  - { name: Cervecería Catalana, aka: [Cerveseria Catalana], area: Eixample, at: [41.3923, 2.1609], cuisine: [tapas], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-24:00",
      why: A long counter of dependable tapas,
      tip: "Put your name down before 13:00 or 19:30 to miss the worst of the wait." }
  - { name: Tapas 24, aka: [Tapas24], area: Eixample, at: [41.3908, 2.1677], cuisine: [tapas], price: 2,
      serves: [lunch, dinner], hours: "12:00-24:00",
      why: Truffled ham toasties in a basement }
  - { name: Disfrutar, area: Eixample, at: [41.3878, 2.1532], cuisine: [catalan, fine-dining], price: 4,
      serves: [lunch, dinner], hours: "Mo-Fr 12:45-17:00,19:45-24:00", book: required, kids: no,
      why: Thirty surprises from three El Bulli chefs,
      tip: Tables are released a year ahead. }
  - { name: Teresa Carles, area: El Raval, at: [41.3852, 2.1680], cuisine: [vegetarian, catalan], price: 2,
      serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "09:00-23:00",
      why: Catalan cooking without the meat }
  - { name: Flax & Kale, aka: [Flax and Kale Tallers], area: El Raval, at: [41.3855, 2.1648], cuisine: [healthy], price: 2,
      serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "09:30-23:00",
      why: "Mostly plants, with a roof garden" }
  - { name: El Quim de la Boqueria, aka: [El Quim], area: El Raval, at: [41.3817, 2.1715], cuisine: [tapas, catalan], price: 3,
      serves: [breakfast, lunch], hours: "Tu-Sa 09:00-16:00",
      why: "Fried eggs with baby squid, on a stool" }
  - { name: Bar Cañete, aka: [Cañete], area: El Raval, at: [41.3791, 2.1731], cuisine: [tapas, seafood], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 13:00-24:00", book: advised,
      why: First-rate tapas from white-jacketed cooks }
  - { name: Can Culleretes, area: Gothic Quarter, at: [41.3812, 2.1748], cuisine: [catalan], price: 2,
      serves: [lunch, dinner], hours: "Tu-Su 13:00-15:45; Th-Sa 13:00-15:45,20:00-22:30; Jul 15-Aug 10 off",
      why: "Cannelloni and stews, served since 1786" }
  - { name: Los Caracoles, area: Gothic Quarter, at: [41.3797, 2.1769], cuisine: [catalan], price: 3,
      serves: [lunch, dinner], hours: "13:00-16:00,19:00-23:00",
      why: Snails and spit-roast chicken since 1835 }
  - { name: Bar La Plata, aka: [La Plata], area: Gothic Quarter, at: [41.3805, 2.1808], cuisine: [tapas], price: 1,
      serves: [lunch, drinks], hours: "Mo-Sa 11:00-15:00,18:00-23:00",
      why: "Four tapas, unchanged since 1945" }
  - { name: Rasoterra, area: Gothic Quarter, at: [41.3812, 2.1780], cuisine: [vegan], price: 2,
      serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Su 19:00-23:00",
      why: A slow-food bistro for vegetables }
  - { name: Cal Pep, area: El Born, at: [41.3839, 2.1834], cuisine: [tapas, seafood], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:45,19:30-23:30; Mo 19:30-23:30; Aug off",
      why: Clams and runny tortilla at the counter }
  - { name: El Xampanyet, area: El Born, at: [41.3845, 2.1817], cuisine: [tapas], price: 2,
      serves: [lunch, dinner, drinks], hours: "Tu-Fr 12:00-15:30,19:00-23:00; Mo 19:00-23:00; Sa 12:00-15:30; Aug off",
      why: Anchovies and house fizz in a tiled bar }
  - { name: Cuines Santa Caterina, area: El Born, at: [41.3862, 2.1780], cuisine: [mediterranean], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-16:00,19:30-23:00", kids: great,
      why: Market cooking with room for everyone }
  - { name: 7 Portes, aka: [Set Portes, Siete Puertas], area: Barceloneta, at: [41.3822, 2.1833], cuisine: [catalan, seafood], price: 3,
      serves: [lunch, dinner], diets: [gluten-free], hours: "13:00-24:00", book: advised,
      why: Shell-free paella in rooms from 1836 }
  - { name: Can Solé, area: Barceloneta, at: [41.3790, 2.1885], cuisine: [seafood, catalan], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-16:00,20:00-23:00; Su 13:00-16:00", book: advised,
      why: Fishermen's rice dishes since 1903 }
  - { name: La Cova Fumada, area: Barceloneta, at: [41.3793, 2.1893], cuisine: [tapas, seafood], price: 1,
      serves: [lunch], hours: "Mo-Fr 09:00-15:00; Sa 09:00-13:30; Aug off",
      why: The unmarked bar that invented the bomba }
  - { name: Xiringuito Escribà, aka: [Escribà beach restaurant], area: Poblenou, at: [41.3935, 2.2050], cuisine: [seafood, paella], price: 3,
      serves: [lunch, dinner], hours: "12:00-22:30", book: advised, kids: great,
      why: Paella and fideuà above Bogatell beach }
  - { name: Els Pescadors, area: Poblenou, at: [41.4003, 2.2080], cuisine: [seafood, catalan], price: 4,
      serves: [lunch, dinner], hours: "13:00-15:30,20:00-22:30", book: advised,
      why: Baked fish on a forgotten little square }
  - { name: Quimet & Quimet, aka: [Quimet i Quimet], area: Poble-sec, at: [41.3739, 2.1655], cuisine: [tapas], price: 2,
      serves: [lunch, dinner, drinks], hours: "Mo-Fr 12:00-16:00,18:00-22:30; Aug off", kids: dull,
      why: "Montaditos made to order, standing only" }
  - { name: Bar Pinotxo, aka: [Pinotxo], area: Sant Antoni, at: [41.3785, 2.1622], cuisine: [catalan, tapas], price: 2,
      serves: [breakfast, lunch], hours: "Tu-Sa 08:00-16:00",
      why: Chickpeas and black pudding in the market }
  - { name: Fàbrica Moritz, aka: [Fàbrica Moritz Barcelona], area: Sant Antoni, at: [41.3826, 2.1635], cuisine: [tapas, brewery], price: 2,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-01:00",
      why: Fresh beer and a long menu in a brewery }
  - { name: Botafumeiro, area: Gràcia, at: [41.4003, 2.1546], cuisine: [seafood, galician], price: 4,
      serves: [lunch, dinner], hours: "12:00-01:00", book: advised,
      why: Galician shellfish with silver service }
  - { name: La Pubilla, area: Gràcia, at: [41.3998, 2.1535], cuisine: [catalan], price: 2,
      serves: [breakfast, lunch], hours: "Tu-Sa 09:00-12:00,13:00-16:00", book: advised,
      why: A market-fresh Catalan set lunch }
  - { name: Cal Boter, area: Gràcia, at: [41.4018, 2.1617], cuisine: [catalan], price: 2,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-16:00; Th-Sa 13:00-16:00,20:30-23:00",
      why: Snails and charcoal-grilled botifarra }
  - { name: La Pepita, area: Gràcia, at: [41.3980, 2.1612], cuisine: [tapas], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-24:00", book: advised,
      why: Playful tapas among scribbled tiles }
  - { name: Puertecillo Sagrada Família, aka: [La Paradeta Sagrada Família], area: Sagrada Família district, at: [41.4030, 2.1725], cuisine: [seafood], price: 2,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-16:00,20:00-23:00; Su 13:00-16:00",
      why: Point at the fish and pay by weight }
  - { name: Els Pollos de Llull, area: Sagrada Família district, at: [41.4020, 2.1712], cuisine: [catalan, grill], price: 1,
      serves: [lunch, dinner], hours: "13:00-16:00; Th-Sa 13:00-16:00,20:00-23:00", kids: great,
      why: Spit-roast chicken near the basilica }
  - { name: La Taquería, area: Sagrada Família district, at: [41.4032, 2.1768], cuisine: [mexican], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 13:00-16:30,20:00-23:30",
      why: Tacos al pastor down a quiet passage }
  - { name: Las Delicias, aka: [Bar Delicias, Las Delicias del Carmelo], area: El Carmel, at: [41.4180, 2.1575], cuisine: [tapas], price: 1,
      serves: [lunch, dinner], hours: "Tu-Sa 12:00-16:00,19:30-22:30; Su 12:00-16:00",
      why: Big plates of bravas below the Bunkers }
  - { name: Terraza Martínez, aka: [Martínez], area: Montjuïc, at: [41.3695, 2.1722], cuisine: [paella, seafood], price: 3,
      serves: [lunch, dinner], hours: "13:00-23:00", book: advised,
      why: Rice on a terrace high above the port }
  - { name: La Lola de las Arenas, aka: [La Lola], area: Plaça d'Espanya, at: [41.3763, 2.1491], cuisine: [tapas], price: 2,
      serves: [lunch, dinner], hours: "12:30-23:30",
      why: Tapas on the roof of the old bullring }
  - { name: Bar Tomàs, aka: [Bar Tomás de Sarrià, El Tomàs de Sarrià], area: Pedralbes, at: [41.3978, 2.1232], cuisine: [tapas], price: 1,
      serves: [lunch, dinner], hours: "Mo-Sa 12:30-16:00,18:30-22:00; Aug off",
      why: The patatas bravas others are judged by }
  - { name: Asador de Aranda, aka: [El Asador de Aranda, Frare Blanc], area: Sant Gervasi, at: [41.4130, 2.1345], cuisine: [castilian, grill], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:00,20:00-23:00; Su 13:00-16:00",
      why: Roast lamb in a Modernista mansion }
  - { name: La Venta, area: Sant Gervasi, at: [41.4160, 2.1315], cuisine: [catalan], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:30,20:30-23:00; Su 13:00-15:30",
      why: A conservatory at the foot of the funicular }
  - { name: Bismillah Kebabish, aka: [Bismillah], area: El Raval, at: [41.3812, 2.1668], cuisine: [pakistani, kebab], price: 1,
      serves: [lunch, dinner], diets: [halal], hours: "12:00-24:00",
      why: Halal kebabs in naan from the tandoor }
  - { name: Maccabi, aka: [Maccabi Kosher Restaurant], area: El Raval, at: [41.3815, 2.1727], cuisine: [middle-eastern], price: 2,
      serves: [lunch, dinner], diets: [kosher], hours: "Su-Th 12:00-23:00; Fr 12:00-15:00",
      why: Kosher grills and hummus on La Rambla }
  - { name: Granja M. Viader, aka: [Granja Viader], area: El Raval, at: [41.3831, 2.1702], cuisine: [cafe], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Sa 09:00-13:15,17:00-20:30; Aug off", kids: great,
      why: Thick chocolate in a dairy from 1870 }
  - { name: Granja La Pallaresa, aka: [La Pallaresa], area: Gothic Quarter, at: [41.3829, 2.1728], cuisine: [cafe], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-13:00,16:00-21:00; Su 09:00-13:00,17:00-21:00", kids: great,
      why: Churros on the old chocolate street }
  - { name: Pastisseria Hofmann, area: El Born, at: [41.3850, 2.1830], cuisine: [patisserie], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-19:00; Su 09:00-14:00",
      why: Mascarpone croissants from a cookery school }
  - { name: El Tío Che, aka: [Orxateria El Tío Che], area: Poblenou, at: [41.3998, 2.2030], cuisine: [ice-cream, cafe], price: 1,
      serves: [snack], diets: [vegetarian, vegan], hours: "Th-Tu 11:00-21:00; May-Sep 10:00-23:00", kids: great,
      why: Ice-cold tiger-nut orxata since 1912 }
  - { name: Els Quatre Gats, aka: [4 Gats, Els 4 Gats], area: Gothic Quarter, at: [41.3857, 2.1736], cuisine: [cafe, catalan], price: 2,
      serves: [snack, drinks], hours: "Tu-Sa 11:00-24:00; Su 12:00-17:00",
      why: Coffee where Picasso had his first show }
  - { name: La Vinya del Senyor, area: El Born, at: [41.3833, 2.1817], cuisine: [wine-bar], price: 2,
      serves: [drinks], hours: "12:00-24:00", kids: dull,
      why: Catalan wines facing Santa Maria del Mar }
  - { name: Can Paixano, aka: [La Xampanyeria], area: Barceloneta, at: [41.3818, 2.1838], cuisine: [bar, sandwiches], price: 1,
      serves: [snack, drinks], hours: "Tu-Sa 11:00-22:00", kids: no,
      why: Cheap pink fizz in a happy crush }
dayTrips:
  - name: Montserrat
    aka: [Monserrat]
    at: [41.5933, 1.8376]
    by: train
    minutes: 100
    around: cable-car
    how: "Take the R5 from Plaça d'Espanya for an hour, then the cable car or the rack railway. Choose which when you buy the combined ticket."
    about: "A Benedictine abbey halfway up a mountain of rounded stone pillars, much cooler than the coast."
    sights:
      - { name: Montserrat Abbey, aka: [Santa Maria de Montserrat Abbey, Montserrat Monastery, Monestir de Montserrat, Black Madonna, La Moreneta],
          is: church, at: [41.5933, 1.8373], fame: 4, minutes: 100, tags: [religion, history, music], setting: indoor, price: 2,
          hours: "07:00-20:00", best: morning, book: advised, everyDay: true,
          why: "The Black Madonna, patron of Catalonia",
          about: A thousand-year-old monastery where pilgrims file past a Romanesque statue above the altar.,
          tip: "The statue and the boys' choir, which sings at 13:00 on most weekdays in term, each need a timed ticket." }
      - { name: Sant Joan funicular and trail, aka: [Funicular de Sant Joan, Sant Joan Funicular],
          is: hike, at: [41.5918, 1.8350], fame: 4, minutes: 105, tags: [nature, views, adventure], setting: outdoor, price: 2,
          hours: "10:00-16:30; Apr-Oct 10:00-18:00", kids: great, effort: moderate,
          why: Hermits' paths among the stone pillars,
          about: "A very steep railway climbs to nearly 1,000 metres, where an easy track leads to chapels built into the cliff." }
      - { name: Museum of Montserrat, aka: [Museu de Montserrat],
          is: gallery, at: [41.5928, 1.8366], fame: 2, minutes: 55, tags: [art, history], setting: indoor, price: 1,
          hours: "10:00-17:45", kids: dull,
          why: A Caravaggio on a mountainside,
          about: "Gifts to the abbey, from an Egyptian mummy to Monet, early Picasso and Dalí." }
      - { name: St Michael's Cross, aka: [Creu de Sant Miquel],
          is: viewpoint, at: [41.5880, 1.8420], fame: 2, minutes: 50, tags: [views, nature], setting: outdoor, price: 0,
          hours: "24/7", effort: moderate, daylight: true,
          why: The abbey and its cliffs in one frame,
          about: "An iron cross on a spur, 20 minutes along a paved path from the square." }
    eateries:
      - { name: Restaurant Abat Cisneros, aka: [Abat Cisneros], at: [41.5934, 1.8365], cuisine: [catalan], price: 3,
          serves: [lunch, dinner], hours: "13:00-15:30,20:00-21:30",
          why: Catalan dishes in the abbey's old stables }
      - { name: La Cafeteria de Montserrat, at: [41.5925, 1.8370], cuisine: [cafe, sandwiches], price: 1,
          serves: [lunch, snack], diets: [vegetarian], hours: "09:00-17:00",
          why: A quick tray of food by the station }
  - name: Girona
    aka: [Gerona]
    at: [41.9855, 2.8250]
    by: train
    minutes: 85
    around: bus
    how: Fast trains from Sants take 38 minutes and need a reserved seat. The old town is 15 minutes' walk from the station.
    about: A steep stone city with a well-preserved Jewish quarter and painted houses along its river.
    sights:
      - { name: Girona Cathedral, aka: [Catedral de Girona],
          is: church, at: [41.9875, 2.8262], fame: 4, minutes: 70, tags: [religion, architecture, art], setting: indoor, price: 1,
          hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00; Mar 15-Oct Mo-Sa 10:00-18:00", effort: moderate,
          why: The widest Gothic nave ever built,
          about: "A cathedral at the top of ninety steps, whose treasury holds the 900-year-old Tapestry of Creation." }
      - { name: El Call and the Onyar houses, aka: [Girona old town, Girona Jewish Quarter, Cases de l'Onyar, Barri Vell],
          is: quarter, at: [41.9855, 2.8248], fame: 4, minutes: 75, tags: [history, architecture, local-life], setting: outdoor, price: 0,
          hours: "24/7", effort: moderate, daylight: true,
          why: Stair-alleys and a red bridge by Eiffel,
          about: "Dark medieval passages climb from Carrer de la Força, behind the ochre houses that overhang the river." }
      - { name: Girona city walls, aka: [Passeig de la Muralla, Muralles de Girona],
          is: viewpoint, at: [41.9850, 2.8285], fame: 3, minutes: 60, tags: [views, history], setting: outdoor, price: 0,
          hours: "08:00-21:00", effort: moderate, daylight: true, kids: great,
          why: A rampart walk facing the Pyrenees,
          about: "A path along the top of the walls, with towers to climb, from behind the cathedral to the new town." }
      - { name: Arab Baths, aka: [Banys Àrabs, Arab Baths of Girona],
          is: landmark, at: [41.9884, 2.8257], fame: 2, minutes: 25, tags: [history, architecture], setting: indoor, price: 1,
          hours: "Mo-Sa 10:00-18:00; Su 10:00-14:00",
          why: A bathhouse of 1194 under a slim lantern,
          about: "Cold, warm and hot rooms built by Christians in imitation of a hammam." }
      - { name: Museum of Jewish History, aka: [Museu d'Història dels Jueus],
          is: museum, at: [41.9862, 2.8252], fame: 2, minutes: 50, tags: [history, religion], setting: indoor, price: 1,
          hours: "Tu-Sa 10:00-18:00; Mo,Su 10:00-14:00", kids: dull,
          why: Jewish Girona up to the expulsion of 1492,
          about: "Hebrew gravestones and a ritual bath, on the site of the last synagogue." }
    eateries:
      - { name: Casa Marieta, at: [41.9857, 2.8232], cuisine: [catalan], price: 2,
          serves: [lunch, dinner], hours: "13:00-15:30,20:00-22:30",
          why: Duck with pears under the arcades }
      - { name: Rocambolesc, at: [41.9833, 2.8232], cuisine: [ice-cream], price: 1,
          serves: [snack], diets: [vegetarian], hours: "11:00-21:00", kids: great,
          why: Jordi Roca's ice cream and odd lollies }
  - name: Sitges
    at: [41.2360, 1.8105]
    by: train
    minutes: 55
    around: bus
    how: R2 Sud trains leave Passeig de Gràcia and Sants several times an hour and take about 40 minutes.
    about: "A whitewashed seaside town with an artists' past, a big gay scene and a string of sandy beaches."
    sights:
      - { name: Sitges old town, aka: [Sant Bartomeu i Santa Tecla, Racó de la Calma],
          is: quarter, at: [41.2350, 1.8115], fame: 3, minutes: 60, tags: [architecture, views, local-life], setting: outdoor, price: 0,
          hours: "24/7", best: morning, daylight: true,
          why: White lanes and a church above the waves,
          about: "Fishermen's houses and the mansions of those who came back rich from Cuba, round a bastion on the shore." }
      - { name: Cau Ferrat and Maricel, aka: [Cau Ferrat Museum, Museu del Cau Ferrat, Maricel Museum],
          is: gallery, at: [41.2350, 1.8127], fame: 3, minutes: 80, tags: [art, history], setting: indoor, price: 2,
          hours: "Tu-Su 10:00-17:00; Apr-Oct Tu-Su 10:00-19:00",
          why: A painter's blue house on the rocks,
          about: "Santiago Rusiñol's studio, crammed with ironwork, tiles and two El Grecos, joined to a gallery with a sea loggia." }
      - { name: Ribera Beach, aka: [Platja de la Ribera, Sitges beach],
          is: beach, at: [41.2340, 1.8070], fame: 3, minutes: 135, tags: [beach], setting: outdoor, price: 0,
          hours: "24/7", kids: great, best: afternoon,
          why: Shallow water along a palm promenade,
          about: "The main beach, sheltered by breakwaters, at the start of a level walk of more than two kilometres." }
    eateries:
      - { name: La Nansa, at: [41.2358, 1.8103], cuisine: [seafood, catalan], price: 3,
          serves: [lunch, dinner], hours: "Th-Mo 13:30-15:30,20:30-22:30; Jan off",
          why: "Sitges-style rice, made with local Malvasia" }
  - name: Tarragona
    aka: [Tarraco]
    at: [41.1170, 1.2570]
    by: train
    minutes: 95
    around: bus
    how: "Regional trains from Passeig de Gràcia or Sants take about 75 minutes. Avoid the fast trains, which stop far outside town."
    about: "The capital of Roman Spain's largest province, with its ruins built into a lived-in town above the sea."
    sights:
      - { name: Tarragona Amphitheatre, aka: [Amfiteatre de Tarragona, Roman amphitheatre],
          is: ruins, at: [41.1146, 1.2593], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 1,
          hours: "Tu-Sa 09:30-18:30; Apr-Sep Tu-Sa 09:30-20:30; Su 09:30-14:30", kids: great,
          why: A Roman arena with the sea behind it,
          about: "A second-century amphitheatre cut into the slope, with the remains of a medieval church on its floor." }
      - { name: Roman Circus and Praetorium, aka: [Circ Romà, Torre del Pretori],
          is: ruins, at: [41.1160, 1.2572], fame: 3, minutes: 65, tags: [history, views], setting: mixed, price: 1,
          hours: "Tu-Sa 09:30-18:30; Apr-Sep Tu-Sa 09:30-20:30; Su 09:30-14:30", kids: great,
          why: Tunnels beneath a chariot track,
          about: "Long vaults that carried the seats run under the houses, and lead to a tower with a roof terrace." }
      - { name: Tarragona Cathedral, aka: [Catedral de Tarragona],
          is: church, at: [41.1192, 1.2581], fame: 3, minutes: 65, tags: [religion, architecture], setting: indoor, price: 2,
          hours: "Mo-Sa 10:00-17:00; Su 14:00-17:00",
          why: A cloister where rats bury a cat,
          about: "A Romanesque and Gothic cathedral on the site of the temple of Augustus, with comic carvings to hunt for." }
      - { name: Tarragona Roman walls, aka: [Passeig Arqueològic, Muralla de Tarragona],
          is: ruins, at: [41.1190, 1.2550], fame: 2, minutes: 45, tags: [history, nature], setting: outdoor, price: 1,
          hours: "Tu-Sa 09:30-18:30; Su 09:30-14:30",
          why: The oldest Roman walls outside Italy,
          about: A cypress-lined path beneath ramparts raised on huge rough boulders in about 200 BC. }
      - { name: Mediterranean Balcony, aka: [Balcó del Mediterrani],
          is: viewpoint, at: [41.1138, 1.2566], fame: 2, minutes: 25, tags: [views, local-life], setting: outdoor, price: 0,
          hours: "24/7",
          why: An iron railing 40 metres above the shore,
          about: "The clifftop end of the Rambla Nova, where locals touch the rail for luck." }
    eateries:
      - { name: Les Coques, at: [41.1185, 1.2588], cuisine: [catalan], price: 3,
          serves: [lunch, dinner], hours: "Mo-Sa 13:00-15:30,20:30-22:30",
          why: Catalan classics behind the cathedral }
  - name: Figueres
    aka: [Figueras]
    at: [42.2675, 2.9605]
    by: train
    minutes: 110
    around: taxi
    how: "Fast trains from Sants reach Figueres-Vilafant in 55 minutes. The museum is 20 minutes on foot, or a short bus ride."
    about: "Salvador Dalí's home town, where he turned the burnt-out theatre into his own monument."
    sights:
      - { name: Dalí Theatre-Museum, aka: [Teatre-Museu Dalí, Dalí Theatre and Museum, Dalí Museum],
          is: gallery, at: [42.2680, 2.9596], fame: 4, minutes: 150, tags: [art, architecture], setting: indoor, price: 2,
          hours: "Tu-Su 10:30-18:00; Jul-Aug 09:00-20:00", kids: great, book: required,
          why: A rainy Cadillac and Mae West as a room,
          about: "A red building topped with eggs, arranged by Dalí down to the last trick, with his tomb under the stage.",
          tip: "Bring euro coins to set the machines going, and do not miss the jewels." }
      - { name: Sant Ferran Castle, aka: [Castell de Sant Ferran],
          is: castle, at: [42.2735, 2.9475], fame: 2, minutes: 80, tags: [history, views], setting: outdoor, price: 1,
          hours: "Tu-Su 10:00-15:00; Apr-Oct Tu-Su 10:00-18:00", effort: moderate, daylight: true,
          why: A fortress three kilometres round,
          about: "An eighteenth-century stronghold against France, with vaulted stables for 500 horses." }
      - { name: Toy Museum of Catalonia, aka: [Museu del Joguet de Catalunya],
          is: museum, at: [42.2668, 2.9607], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1,
          hours: "Tu-Sa 10:30-18:00; Su 10:30-14:00; Jan 15-Feb 15 off", kids: great,
          why: Tin trains and Dalí's teddy bear,
          about: "Thousands of old toys, in a former hotel on the Rambla." }
    eateries:
      - { name: Restaurant Duran, aka: [Hotel Duran], at: [42.2663, 2.9603], cuisine: [catalan], price: 3,
          serves: [lunch, dinner], hours: "12:45-15:30,20:30-22:30",
          why: The dining room where Dalí held court }
