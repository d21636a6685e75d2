name: Milan
aka: [Milano, Mailand]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [45.4655, 9.1885]
categories: [city]
tagline: Marble spires, design and aperitivo
expect: >-
  Milan is a working city whose best things are indoors or behind courtyard gates: Leonardo, private collections, early churches.
  It is flat, with a quick metro and trams from the 1920s.
  The Last Supper must be booked months ahead, most museums shut on Mondays, and many restaurants close for August.
  Hotel prices leap during the April design fair and the fashion weeks.
highlights:
  - Walking among the spires on the Duomo roof
  - Fifteen minutes with the Last Supper
  - An evening drink beside the Naviglio Grande
  - Saffron risotto with ossobuco
  - A ferry across Lake Como
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [7, 10, 15, 19, 23, 28, 30, 29, 25, 18, 12, 7]
  lowC: [0, 1, 5, 9, 13, 17, 19, 19, 15, 10, 5, 1]
  rainDays: [6, 5, 6, 8, 9, 7, 5, 6, 6, 7, 9, 6]
closingDays: Jan 1,May 1,Dec 25 off
transport:
  mode: metro
  kmh: 24
  accessMinutes: 12
  advice: >-
    Five metro lines and the trams share a 90-minute fare. Tap a bank card on entering, and again when leaving the metro.
    Taxis wait at ranks or come by app and are not hailed in the street.
areas:
  - { name: Duomo district, aka: [Centro Storico], at: [45.4642, 9.1895], stay: true,
      about: "The hub from which every street radiates, convenient and expensive." }
  - { name: Brera, at: [45.4725, 9.1870], stay: true,
      about: "Pebbled lanes of galleries and perfumers round the art academy." }
  - { name: Magenta, aka: [Sant'Ambrogio], at: [45.4645, 9.1735],
      about: "Quiet old-money streets with the city's finest churches." }
  - { name: Sempione, at: [45.4725, 9.1760],
      about: "The castle and the park behind it." }
  - { name: Navigli, aka: [Ticinese], at: [45.4530, 9.1765], stay: true,
      about: "The surviving canals, lined with bars and noisy until late." }
  - { name: Porta Venezia, at: [45.4725, 9.2020], stay: true,
      about: "Art nouveau apartment houses and public gardens beyond the fashion streets." }
  - { name: Porta Nuova, aka: [Isola, Garibaldi], at: [45.4840, 9.1870],
      about: "New towers on old railway land, with Chinatown to the west." }
  - { name: Porta Romana, at: [45.4485, 9.2040],
      about: "A residential quarter giving way to converted factories." }
  - { name: San Siro, at: [45.4781, 9.1240],
      about: "Stadium and racecourses at the end of the lilac line." }
  - { name: Bicocca, at: [45.5205, 9.2190],
      about: "Former heavy industry on the northern edge." }
hubs:
  - { name: Milan Malpensa Airport, aka: [Malpensa], is: airport, code: MXP, at: [45.6275, 8.7120], by: train, minutes: 65,
      how: "The Malpensa Express takes under 40 minutes to Cadorna and a little over 50 to Centrale." }
  - { name: Milan Linate Airport, aka: [Linate], is: airport, code: LIN, at: [45.4612, 9.2785], by: metro, minutes: 30,
      how: "Metro M4 runs straight to San Babila on an ordinary ticket." }
  - { name: Milan Bergamo Airport, aka: [Orio al Serio], is: airport, code: BGY, at: [45.6655, 9.6990], by: bus, minutes: 80,
      how: "Coaches leave several times an hour for Centrale station." }
  - { name: Milano Centrale, aka: [Milan Central Station], is: station, at: [45.4858, 9.2040], by: metro, minutes: 20,
      how: "The yellow M3 line reaches the Duomo in four stops." }
dishes:
  - { name: risotto alla milanese, for: meal, diets: [gluten-free], about: "Rice made yellow with saffron and rich with butter and marrow." }
  - { name: cotoletta, for: meal, about: "A veal chop on the bone, breaded and fried in butter." }
  - { name: ossobuco, for: meal, about: "Braised veal shin finished with lemon zest, garlic and parsley." }
  - { name: mondeghili, for: snack, about: "Small fried patties made from leftover boiled beef." }
  - { name: panettone, for: snack, diets: [vegetarian], about: "The tall Christmas loaf, which the old pastry shops bake all year." }
  - { name: a negroni sbagliato, for: drink, about: "Campari and vermouth with sparkling wine in place of gin." }
sights:
  - { name: Duomo, aka: [Milan Cathedral, Duomo di Milano], is: church, area: Duomo district, at: [45.4642, 9.1910], fame: 5, minutes: 130, tags: [architecture, religion, views], setting: mixed, price: 3, hours: "09:00-19:00", best: morning, effort: moderate, book: advised,
      why: "A roof walk among 135 spires", about: "Nearly six centuries of work in pink-white marble, with terraces that put you level with the statues.", tip: "Cover knees and shoulders. Even with a lift ticket there are stairs on the roof." }
  - { name: The Last Supper, aka: [Cenacolo Vinciano, Santa Maria delle Grazie], is: museum, area: Magenta, at: [45.4660, 9.1706], fame: 5, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 08:15-19:00", book: required,
      why: "Leonardo's mural where he painted it", about: "Small groups get a quarter of an hour in the friars' refectory, beside Bramante's domed church.", tip: "Tickets are released about three months at a time and go within hours. Bring ID." }
  - { name: Galleria Vittorio Emanuele II, aka: [The Galleria], is: landmark, area: Duomo district, at: [45.4657, 9.1900], fame: 5, minutes: 30, tags: [architecture, shopping], setting: indoor, price: 0, hours: "24/7",
      why: "A glass-domed street of the 1860s", about: "The arcade links the cathedral to the opera house, and passers-by spin a heel on its mosaic bull for luck." }
  - { name: Sforza Castle, aka: [Castello Sforzesco], is: castle, area: Sempione, at: [45.4698, 9.1803], fame: 4, minutes: 120, tags: [history, art], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:30", kids: great,
      why: "Armour and Michelangelo's last Pietà", about: "The dukes' brick fortress holds a string of museums on one ticket.", tip: "The courtyards are free and stay open on Mondays." }
  - { name: Pinacoteca di Brera, aka: [Brera Art Gallery], is: gallery, area: Brera, at: [45.4720, 9.1878], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 08:30-19:15", book: required, kids: dull,
      why: "Mantegna, Raphael and Caravaggio", about: "Napoleon's officials gathered altarpieces from across northern Italy above the art school." }
  - { name: La Scala museum, aka: [La Scala, Teatro alla Scala], is: museum, area: Duomo district, at: [45.4674, 9.1893], fame: 4, minutes: 55, tags: [music, history], setting: indoor, price: 2, hours: "09:30-17:30; Aug 15,Dec 7,Dec 26 off",
      why: "Peer into the opera house from a box", about: "Portraits and relics of Verdi and Callas adjoin the red and gold auditorium.", tip: "Rehearsals sometimes close the view of the stage." }
  - { name: Naviglio Grande, aka: [Navigli], is: nightlife, area: Navigli, at: [45.4518, 9.1740], fame: 4, minutes: 90, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Towpath bars on the marble canal", about: "The waterway that carried the cathedral's stone now has tables along both banks and an old washing place in a side alley." }
  - { name: Brera streets, aka: [Via Fiori Chiari], is: quarter, area: Brera, at: [45.4722, 9.1862], fame: 4, minutes: 45, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "The centre at its most village-like", about: "Via Madonnina and Via Fiori Chiari pass antique dealers, cafés and tarot readers." }
  - { name: Sempione Park, aka: [Parco Sempione, Arco della Pace], is: park, area: Sempione, at: [45.4730, 9.1765], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "06:30-21:00", kids: great, everyDay: true,
      why: "Lawns from the castle to the arch", about: "A landscaped park with a terrapin pond, ending at a triumphal arch begun for Napoleon." }
  - { name: San Maurizio, aka: [San Maurizio al Monastero Maggiore], is: church, area: Magenta, at: [45.4656, 9.1789], fame: 4, minutes: 35, tags: [art, religion], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:30",
      why: "Frescoed on every inch", about: "Bernardino Luini and his sons painted both the public nave and the nuns' hall behind it." }
  - { name: Basilica of Sant'Ambrogio, is: church, area: Magenta, at: [45.4624, 9.1752], fame: 3, minutes: 45, tags: [religion, history, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-12:00,14:30-18:00; Su 15:00-17:00",
      why: "The patron saint under a gold altar", about: "A Romanesque brick church entered through a long, calm atrium." }
  - { name: Fashion quarter, aka: [Quadrilatero della Moda, Via Monte Napoleone], is: quarter, area: Porta Venezia, at: [45.4685, 9.1950], fame: 3, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "24/7", kids: dull, daylight: true,
      why: "Window dressing as an art", about: "The big labels occupy neoclassical houses on Via Monte Napoleone and car-free Via della Spiga." }
  - { name: Pinacoteca Ambrosiana, aka: [Biblioteca Ambrosiana], is: gallery, area: Duomo district, at: [45.4635, 9.1858], fame: 3, minutes: 90, tags: [art, science], setting: indoor, price: 2, hours: "Th-Tu 10:00-18:00", kids: dull,
      why: "Pages from Leonardo's notebooks", about: "A cardinal's collection includes Caravaggio's fruit basket and Raphael's full-size drawing for the School of Athens." }
  - { name: Leonardo da Vinci Science Museum, aka: [Museo Nazionale Scienza e Tecnologia], is: museum, area: Magenta, at: [45.4628, 9.1707], fame: 3, minutes: 150, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Flying machines, trains and a submarine", about: "A monastery and its sheds are filled with models from Leonardo's drawings and full-size vehicles." }
  - { name: Museo del Novecento, is: gallery, area: Duomo district, at: [45.4634, 9.1903], fame: 3, minutes: 80, tags: [art, views], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:30",
      why: "Futurists with a cathedral view", about: "A spiral ramp climbs through Italy's 20th century to Lucio Fontana's neon." }
  - { name: Monumental Cemetery, aka: [Cimitero Monumentale], is: landmark, area: Porta Nuova, at: [45.4853, 9.1790], fame: 3, minutes: 70, tags: [art, history], setting: outdoor, price: 0, hours: "Tu-Su 08:00-18:00", daylight: true,
      why: "Industrialists competing in bronze", about: "Family tombs take the form of temples, towers and, for the Camparis, a life-size Last Supper." }
  - { name: Bosco Verticale, aka: [Vertical Forest, Biblioteca degli Alberi, Piazza Gae Aulenti], is: quarter, area: Porta Nuova, at: [45.4850, 9.1905], fame: 3, minutes: 50, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Two towers planted with 800 trees", about: "The flats are private, but a meadow park and a raised piazza give good views of them." }
  - { name: Fondazione Prada, is: gallery, area: Porta Romana, at: [45.4443, 9.2053], fame: 3, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Mo 10:00-19:00",
      why: "New art in a gilded distillery", about: "Rem Koolhaas added a tower and gold leaf to the old works, and Wes Anderson designed the bar." }
  - { name: Villa Necchi Campiglio, is: museum, area: Porta Venezia, at: [45.4685, 9.2018], fame: 3, minutes: 75, tags: [architecture, art], setting: mixed, price: 2, hours: "We-Su 10:00-18:00", book: advised, kids: dull,
      why: "How the rich lived in 1935", about: "Piero Portaluppi's villa retains its pool, its winter garden and the sisters' wardrobes." }
  - { name: Poldi Pezzoli Museum, aka: [Museo Poldi Pezzoli], is: gallery, area: Duomo district, at: [45.4686, 9.1915], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00",
      why: "A count's Botticellis and clocks", about: "A collector's apartment known for Pollaiuolo's profile of a young woman." }
  - { name: San Siro stadium, aka: [San Siro, Stadio Giuseppe Meazza], is: stadium, area: San Siro, at: [45.4781, 9.1240], fame: 3, minutes: 90, tags: [sport], setting: mixed, price: 3, hours: "10:00-17:00", kids: great,
      why: "One ground, two rival dressing rooms", about: "The tour of the home of Milan and Inter goes down the tunnel to the touchline.", tip: "Tours stop for matches and concerts, so check the day." }
  - { name: San Bernardino alle Ossa, is: church, area: Duomo district, at: [45.4623, 9.1955], fame: 3, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 09:30-17:30",
      why: "A chapel panelled with skulls", about: "Bones from a hospital graveyard are arranged in rococo patterns below a bright ceiling." }
  - { name: Santa Maria presso San Satiro, is: church, area: Duomo district, at: [45.4628, 9.1877], fame: 2, minutes: 20, tags: [architecture], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:30; Su 14:00-17:30",
      why: "An apse that is not there", about: "Short of room, Bramante faked a deep choir in less than a metre of stucco." }
  - { name: Columns of San Lorenzo, aka: [Colonne di San Lorenzo], is: square, area: Navigli, at: [45.4582, 9.1810], fame: 3, minutes: 25, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Roman pillars beside the tram line", about: "Sixteen columns front a basilica from the years when Milan was an imperial capital." }
  - { name: Gallerie d'Italia, is: gallery, area: Duomo district, at: [45.4673, 9.1903], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 09:30-19:30",
      why: "Paintings in a marble banking hall", about: "Three linked palaces show Canova reliefs and views of Milan before its canals were covered." }
  - { name: Triennale Milano, is: museum, area: Sempione, at: [45.4722, 9.1735], fame: 3, minutes: 80, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 11:00-20:00",
      why: "The home of Italian design", about: "Lamps, typewriters and chairs share a 1930s hall with changing exhibitions." }
  - { name: Palazzo Reale, aka: [Royal Palace of Milan], is: gallery, area: Duomo district, at: [45.4631, 9.1912], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-19:30", book: advised,
      why: "The city's big loan exhibitions", about: "The Austrian governors' palace usually has three or four shows running, each with its own ticket." }
  - { name: Natural History Museum, aka: [Museo Civico di Storia Naturale], is: museum, area: Porta Venezia, at: [45.4727, 9.2023], fame: 2, minutes: 80, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30", kids: great,
      why: "Dinosaurs and dozens of dioramas", about: "An old-fashioned collection in a terracotta-trimmed building at the edge of the gardens." }
  - { name: Indro Montanelli Gardens, aka: [Giardini Pubblici], is: park, area: Porta Venezia, at: [45.4745, 9.2000], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "06:30-20:00", kids: great, everyDay: true,
      why: "Playgrounds under old plane trees", about: "Milan's first public park dates from the 1780s and has ponds and a roundabout for small children." }
  - { name: Galleria d'Arte Moderna, aka: [GAM], is: gallery, area: Porta Venezia, at: [45.4725, 9.1997], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30", kids: dull,
      why: "Segantini in a neoclassical villa", about: "Nineteenth-century painting and Medardo Rosso's wax heads stand under the chandeliers." }
  - { name: Sant'Eustorgio, aka: [Basilica of Sant'Eustorgio, Portinari Chapel], is: church, area: Navigli, at: [45.4540, 9.1812], fame: 2, minutes: 45, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30",
      why: "A rainbow dome behind the altar", about: "A Medici banker's chapel was frescoed by Foppa and holds a richly carved Gothic tomb." }
  - { name: Pirelli HangarBicocca, is: gallery, area: Bicocca, at: [45.5207, 9.2192], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 0, hours: "Th-Su 10:30-20:30; Aug off",
      why: "Kiefer's seven leaning towers", about: "A locomotive factory gives room to installations too big for anywhere else." }
  - { name: Via Paolo Sarpi, aka: [Chinatown], is: quarter, area: Porta Nuova, at: [45.4813, 9.1760], fame: 2, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Dumplings eaten on the move", about: "The pedestrian spine of a Chinese community that settled here in the 1920s." }
  - { name: Papiniano market, aka: [Mercato di Viale Papiniano], is: market, area: Navigli, at: [45.4580, 9.1700], fame: 2, minutes: 50, tags: [shopping, food], setting: outdoor, price: 0, hours: "Tu 08:00-13:30; Sa 08:00-16:00", best: morning,
      why: "Cheese at one end, shoes at the other", about: "A long street market where end-of-line clothes turn up among the household goods." }
  - { name: Blue Note Milano, is: show, area: Porta Nuova, at: [45.4895, 9.1880], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 3, hours: "Sep 20-May Tu-Su 20:30-22:00", best: evening, book: advised, kids: no,
      why: "International jazz in Isola", about: "A sister of the New York club, with table seating close to the stage." }
  - { name: Leonardo3, is: museum, area: Duomo district, at: [45.4665, 9.1898], fame: 2, minutes: 65, tags: [science], setting: indoor, price: 2, hours: "09:30-20:00", kids: great,
      why: "The inventions built and explained", about: "A few rooms at the Scala end of the Galleria show reconstructed machines and touch-screen codices." }
eateries:
  - { name: Luini, area: Duomo district, at: [45.4658, 9.1916], cuisine: [bakery], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Mo-Sa 10:00-20:00; Aug off", kids: great,
      why: "Fried panzerotti eaten in the street" }
  - { name: Camparino in Galleria, area: Duomo district, at: [45.4649, 9.1899], cuisine: [bar], price: 3, serves: [drinks, snack], hours: "09:00-23:00", kids: dull,
      why: "Campari and soda under mosaics" }
  - { name: Trattoria Milanese, area: Duomo district, at: [45.4627, 9.1828], cuisine: [milanese], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,19:00-22:30; Aug off", book: advised,
      why: "Ossobuco on Via Santa Marta since 1933" }
  - { name: Piz, area: Duomo district, at: [45.4616, 9.1855], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-23:00", kids: great,
      why: "A very short list of pizzas, done fast" }
  - { name: Marchesi 1824, area: Magenta, at: [45.4656, 9.1812], cuisine: [bakery, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Su 08:00-19:00",
      why: "Coffee at the original pastry counter" }
  - { name: De Santis, area: Magenta, at: [45.4657, 9.1797], cuisine: [sandwiches], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "Scores of toasted panini" }
  - { name: Bar Magenta, area: Magenta, at: [45.4659, 9.1752], cuisine: [bar, sandwiches], price: 2, serves: [lunch, dinner, drinks], hours: "08:00-24:00",
      why: "A student haunt with 1907 fittings" }
  - { name: Bar Jamaica, area: Brera, at: [45.4729, 9.1876], cuisine: [bar, italian], price: 2, serves: [lunch, dinner, drinks], hours: "10:00-24:00",
      why: "The painters' white-tiled canteen" }
  - { name: Rigolo, area: Brera, at: [45.4754, 9.1873], cuisine: [tuscan, milanese], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:15-14:30,19:15-22:30; Aug off",
      why: "Where the newspaper editors lunch" }
  - { name: Antica Trattoria della Pesa, area: Porta Nuova, at: [45.4820, 9.1850], cuisine: [milanese], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-23:00; Aug off", book: advised,
      why: "Crisp fried risotto by a tiled stove" }
  - { name: Ratanà, area: Porta Nuova, at: [45.4857, 9.1930], cuisine: [milanese], price: 3, serves: [lunch, dinner], hours: "Th-Mo 12:30-14:30,19:30-22:30; Aug off", book: required,
      why: "Lombard cooking below the towers" }
  - { name: Ravioleria Sarpi, area: Porta Nuova, at: [45.4813, 9.1755], cuisine: [chinese], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "11:00-15:00,16:30-21:00",
      why: "Dumplings folded in the window" }
  - { name: Joia, area: Porta Venezia, at: [45.4773, 9.2015], cuisine: [vegetarian, fine-dining], price: 4, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Tu-Sa 12:30-14:30,19:30-22:30; Aug off", book: required, kids: dull,
      why: "Vegetable haute cuisine since 1989" }
  - { name: Pizzeria Spontini, area: Porta Venezia, at: [45.4823, 9.2133], cuisine: [pizza], price: 1, serves: [lunch, dinner], hours: "12:00-15:00,18:00-23:00", kids: great,
      why: "Thick pan slices with a fried base" }
  - { name: El Brellin, area: Navigli, at: [45.4521, 9.1745], cuisine: [milanese], price: 3, serves: [lunch, dinner], hours: "12:30-15:00,19:00-23:00",
      why: "Cotoletta beside the old wash place" }
  - { name: Osteria Conchetta, area: Navigli, at: [45.4460, 9.1780], cuisine: [milanese], price: 3, serves: [lunch, dinner], hours: "12:30-14:30,19:30-23:00", book: advised,
      why: "Risotto stirred in a wheel of cheese" }
  - { name: Trippa, area: Porta Romana, at: [45.4520, 9.2055], cuisine: [italian], price: 3, serves: [dinner], hours: "Mo-Fr 19:15-23:00; Aug off", book: required, kids: dull,
      why: "Fried tripe and vitello tonnato" }
  - { name: Bar Luce, area: Porta Romana, at: [45.4445, 9.2050], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "We-Mo 09:00-19:30",
      why: "Panini, Formica and pinball" }
dayTrips:
  - name: Lake Como
    aka: [Varenna, Bellagio]
    at: [46.0105, 9.2835]
    by: train
    minutes: 90
    around: ferry
    how: "Regional trains from Centrale reach Varenna in just over an hour, and ferries cross from there to Bellagio."
    about: "Steep villages and villa gardens where the three arms of the lake meet."
    sights:
      - { name: Bellagio village, aka: [Bellagio], is: quarter, at: [45.9873, 9.2612], fame: 4, minutes: 110, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "Stepped lanes on the lake's fork", about: "Silk shops climb from the landing, and a short walk leads to the point at Punta Spartivento.", tip: "Ferry queues can reach an hour on summer weekends." }
      - { name: Varenna waterfront, aka: [Varenna], is: quarter, at: [46.0110, 9.2830], fame: 4, minutes: 55, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A walkway hung over the water", about: "It joins the ferry pier to a tiny harbour of red and yellow houses." }
      - { name: Villa Monastero, is: garden, at: [46.0080, 9.2865], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 2, hours: "Mar-Oct 10:00-17:00",
          why: "A ribbon of cypress and citrus", about: "The garden of a former convent stretches along the shore south of Varenna." }
  - name: Bergamo
    at: [45.7040, 9.6630]
    by: train
    minutes: 90
    how: "Trains from Centrale take about 50 minutes; then ride bus 1 and the funicular to the upper town."
    about: "A hilltop town inside Venetian walls at the foot of the Alps."
    sights:
      - { name: Piazza Vecchia, aka: [Città Alta], is: quarter, at: [45.7041, 9.6629], fame: 4, minutes: 90, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7",
          why: "The heart of the walled upper town", about: "Stone lanes lead from the lion fountain out to the ramparts." }
      - { name: Santa Maria Maggiore, is: church, at: [45.7033, 9.6622], fame: 3, minutes: 45, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:30-12:30,14:30-17:00; Su 15:00-17:00",
          why: "Inlaid panels designed by Lotto", about: "Tapestries and Donizetti's tomb fill a basilica joined to the marble Colleoni Chapel." }
      - { name: Accademia Carrara, is: gallery, at: [45.7043, 9.6757], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:30", kids: dull,
          why: "Bellini, Pisanello and Moroni", about: "A gallery built from private bequests, on the way down from the walls." }
    eateries:
      - { name: Il Circolino, at: [45.7053, 9.6612], cuisine: [lombard], price: 2, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30",
          why: "Casoncelli in a cooperative's garden" }
  - name: Pavia
    at: [45.1860, 9.1550]
    by: train
    minutes: 55
    around: train
    how: "Suburban line S13 calls at Certosa di Pavia, a 20-minute walk from the monastery gate, and then at Pavia."
    about: "A brick university town and the great charterhouse outside it."
    sights:
      - { name: Certosa di Pavia, is: church, at: [45.2570, 9.1470], fame: 4, minutes: 80, tags: [architecture, art, religion], setting: indoor, price: 2, hours: "Tu-Su 09:00-11:30,14:30-16:30",
          why: "A facade carved like an ivory box", about: "The Visconti built this monastery as their mausoleum, with a cottage for each monk round the cloister.", tip: "Its management has changed lately, so confirm hours and tickets before setting out." }
      - { name: Ponte Coperto, is: landmark, at: [45.1807, 9.1533], fame: 3, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
          why: "A roofed bridge over the Ticino", about: "Rebuilt after wartime bombing, it leads to the washerwomen's quarter." }
      - { name: San Michele Maggiore, is: church, at: [45.1822, 9.1565], fame: 3, minutes: 30, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-12:00,14:30-17:00; Su 14:30-17:00",
          why: "Where Barbarossa was crowned", about: "Weathered beasts crawl over the sandstone front of this Romanesque basilica." }
