name: Budapest
aka: [Budapeste, Budapeszt]
depth: full
country: HU
region: europe
timeZone: Europe/Budapest
at: [47.4985, 19.0535]
categories: [city]
tagline: Hot springs on a floodlit Danube
expect: >-
  Hilly, quiet Buda faces flat, busy Pest across the Danube, and most of what you see was built in one confident rush around 1900.
  Thermal baths and coffee houses make it a good winter city too. Restored frontages stand beside crumbling ones,
  the castle district has building sites, and the Gellért Baths are shut for renovation.
  The party streets of District VII are no place to sleep. Pay in forints, and look for a service charge before tipping.
highlights:
  - Steam rising off the Széchenyi pools
  - Parliament lit up, seen from a boat
  - Early morning on Fisherman's Bastion
  - A drink in a derelict courtyard
  - A forest railway staffed by children
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [3, 6, 12, 18, 23, 26, 28, 28, 22, 16, 10, 4]
  lowC: [-2, 0, 3, 8, 12, 16, 17, 17, 13, 8, 4, -1]
  rainDays: [6, 6, 6, 6, 8, 7, 7, 6, 6, 6, 7, 7]
transport:
  mode: metro
  kmh: 21
  accessMinutes: 11
  advice: >-
    Four metro lines and frequent trams cover Pest, and bus 16 climbs from Deák Ferenc tér to the castle.
    A travelcard from the BudapestGO app or a purple machine is simplest, since single tickets must be validated and inspectors are strict.
    Tram 2 follows the river. Order taxis by app.
  links:
    - [Castle Hill, Belváros, bus, 25]
    - [Castle Hill, Lipótváros, bus, 25]
    - [Castle Hill, Jewish Quarter, bus, 30]
    - [Castle Hill, Andrássy Avenue, bus, 30]
    - [Castle Hill, Palace District, bus, 35]
    - [Castle Hill, City Park, metro, 40]
    - [Castle Hill, Víziváros, walk, 15]
    - [Castle Hill, Gellért Hill, tram, 30]
    - [Víziváros, Lipótváros, metro, 20]
    - [Gellért Hill, Belváros, walk, 22]
    - [Margaret Island, Belváros, tram, 35]
    - [Margaret Island, Lipótváros, tram, 30]
    - [Margaret Island, Víziváros, tram, 25]
    - [Margaret Island, Óbuda, bus, 25]
    - [Buda Hills, Belváros, bus, 55]
    - [Buda Hills, Lipótváros, bus, 50]
    - [Buda Hills, Jewish Quarter, bus, 55]
    - [Buda Hills, Castle Hill, bus, 45]
areas:
  - { name: Belváros, aka: [Inner City, District V], at: [47.4940, 19.0540], stay: true,
      about: "The old core of Pest, between the river promenade and the meeting of three metro lines." }
  - { name: Lipótváros, aka: [Leopold Town], at: [47.5040, 19.0490], stay: true,
      about: "Banks and ministries from the basilica up to Parliament, calm at night." }
  - { name: Castle Hill, aka: [Várnegyed, Castle District], at: [47.5000, 19.0350],
      about: "A long limestone plateau with the palace at one end and baroque streets at the other." }
  - { name: Víziváros, aka: [Watertown], at: [47.5100, 19.0360],
      about: "The Buda bank below the castle, running north to Margaret Bridge." }
  - { name: Jewish Quarter, aka: [Erzsébetváros, District VII], at: [47.4985, 19.0630], stay: true,
      about: "Synagogues and bars share narrow streets that stay noisy until dawn." }
  - { name: Andrássy Avenue, aka: [Terézváros, District VI], at: [47.5050, 19.0630], stay: true,
      about: "The theatre district, on either side of the city's grandest street." }
  - { name: City Park, aka: [Városliget], at: [47.5155, 19.0810],
      about: "The showground of the 1896 millennium, with baths, museums and the zoo." }
  - { name: Palace District, aka: [Palotanegyed, Ferencváros], at: [47.4890, 19.0630],
      about: "Aristocrats' town houses and university buildings around the National Museum." }
  - { name: Gellért Hill, aka: [Gellért-hegy], at: [47.4865, 19.0480],
      about: "A cliff over the Danube with hot springs at its foot." }
  - { name: Margaret Island, aka: [Margitsziget], at: [47.5270, 19.0470],
      about: "A park in midstream, almost free of cars." }
  - { name: Óbuda, at: [47.5480, 19.0450],
      about: "Roman remains and a few old squares among tower blocks." }
  - { name: Buda Hills, at: [47.5170, 18.9780],
      about: "Beech and oak forest inside the city limits." }
  - { name: Budatétény, at: [47.4265, 18.9995],
      about: "A plateau of suburbs on the south-western boundary." }
hubs:
  - { name: Budapest Airport, aka: [Ferenc Liszt International Airport, Ferihegy], is: airport, code: BUD, at: [47.4330, 19.2615], by: bus, minutes: 50,
      how: "Bus 100E runs day and night to Deák Ferenc tér. It needs its own ticket, or tap a bank card on board." }
  - { name: Keleti station, aka: [Budapest Keleti], is: station, at: [47.5003, 19.0839], by: metro, minutes: 15,
      how: "The M2 reaches Deák Ferenc tér in three stops." }
  - { name: Nyugati station, aka: [Budapest Nyugati], is: station, at: [47.5105, 19.0570], by: metro, minutes: 15,
      how: "Take the M3 two stops south." }
  - { name: Népliget coach station, is: coach, at: [47.4745, 19.0985], by: metro, minutes: 25,
      how: "An underpass leads to the M3, which runs straight to the centre." }
dishes:
  - { name: gulyás, for: meal, about: "Here goulash is a soup, of beef, potato, caraway and paprika." }
  - { name: chicken paprikash, for: meal, about: "Stewed with sour cream and served on small egg dumplings." }
  - { name: lángos, for: snack, diets: [vegetarian], about: "A disc of fried dough under garlic, sour cream and grated cheese." }
  - { name: halászlé, for: meal, about: "A hot red fisherman's soup of carp or catfish." }
  - { name: chimney cake, for: snack, diets: [vegetarian], about: "Sweet dough wound on a spit and turned until the sugar caramelises." }
  - { name: Dobos torte, for: snack, diets: [vegetarian], about: "Thin layers of sponge and chocolate cream beneath a hard caramel lid." }
  - { name: a fröccs, for: drink, about: "White or rosé wine with soda, each ratio having its own name." }
  - { name: Tokaji aszú, for: drink, about: "An amber dessert wine made from grapes shrivelled by noble rot." }
sights:
  - { name: Hungarian Parliament, aka: [Országház, Hungarian Parliament Building], is: landmark, area: Lipótváros, at: [47.5082, 19.0458], fame: 5, minutes: 80, tags: [architecture, history], setting: indoor, price: 3, hours: "08:00-16:00; Apr-Oct 08:00-18:00; Jan 1,Mar 15,Aug 20,Oct 23,Dec 24-Dec 26 off", book: required,
      why: "The Holy Crown under a 96-metre dome", about: "A short tour takes in the gilded staircase, the crown jewels and the old upper chamber.", tip: "Tickets go weeks ahead in summer. The entrance is underground, at the north end." }
  - { name: Széchenyi Baths, aka: [Széchenyi gyógyfürdő, Széchenyi thermal bath], is: spa, area: City Park, at: [47.5186, 19.0820], fame: 5, minutes: 165, tags: [wellness, architecture], setting: mixed, price: 3, hours: "08:00-20:00; Dec 24 08:00-14:00; Dec 25,Dec 31,Jan 1 10:00-17:00", best: morning, kids: no, book: advised,
      why: "Hot pools in a yellow palace", about: "Three outdoor and fifteen indoor pools, where regulars play chess in the water.", tip: "Bring a towel and flip-flops. Under-14s are not admitted." }
  - { name: Fisherman's Bastion, aka: [Halászbástya], is: viewpoint, area: Castle Hill, at: [47.5022, 19.0348], fame: 5, minutes: 40, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great,
      why: "Parliament framed in white arches", about: "Seven turrets built around 1900 purely for the view.", tip: "Only the top terrace charges, and the lower ones see almost as much." }
  - { name: Buda Castle, aka: [Budavári Palota, Royal Palace], is: castle, area: Castle Hill, at: [47.4962, 19.0396], fame: 5, minutes: 60, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Royal terraces above the Danube", about: "The palace was gutted in 1945 and now holds museums, but its courtyards and fountains are free to wander.", tip: "Rebuilding work changes the walking routes from month to month." }
  - { name: St Stephen's Basilica, aka: [Szent István-bazilika], is: church, area: Lipótváros, at: [47.5008, 19.0535], fame: 4, minutes: 60, tags: [religion, architecture, views], setting: indoor, price: 2, hours: "Mo-Sa 09:00-17:45; Su 13:00-17:45",
      why: "A king's right hand and a dome walk", about: "The city's largest church keeps the relic of Hungary's founder, and lifts go most of the way to the top." }
  - { name: Matthias Church, aka: [Mátyás-templom], is: church, area: Castle Hill, at: [47.5019, 19.0342], fame: 4, minutes: 45, tags: [religion, architecture, history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa 09:00-12:00; Su 13:00-17:00",
      why: "Patterned from roof tiles to pillars", about: "A coronation church that served as a mosque for 145 years and was repainted all over in the 1890s." }
  - { name: Chain Bridge, aka: [Széchenyi lánchíd, Széchenyi Chain Bridge], is: landmark, area: Lipótváros, at: [47.4990, 19.0437], fame: 4, minutes: 25, tags: [views, history, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The lions that joined Buda to Pest", about: "The first permanent crossing, opened in 1849, was designed by an Englishman and built by a Scot." }
  - { name: Danube evening cruise, aka: [Danube cruise], is: boat, area: Belváros, at: [47.4948, 19.0485], fame: 4, minutes: 75, tags: [views, architecture], setting: mixed, price: 2, hours: "18:30-22:30; Aug 20,Dec 24 off", best: evening, kids: great, book: advised,
      why: "Both banks under floodlights", about: "Hour-long trips leave the piers near Vigadó tér and turn at Margaret Bridge." }
  - { name: Great Market Hall, aka: [Nagyvásárcsarnok, Central Market Hall], is: market, area: Palace District, at: [47.4871, 19.0585], fame: 4, minutes: 60, tags: [food, shopping, architecture], setting: indoor, price: 0, hours: "Mo-Fr 07:00-17:00; Sa 07:00-15:00; Jan 1,Mar 15,May 1,Aug 20,Oct 23,Nov 1,Dec 24-Dec 26 off", best: morning,
      why: "Paprika and salami under iron girders", about: "A hall of 1897 with produce at street level, embroidery upstairs and pickles in the basement." }
  - { name: Dohány Street Synagogue, aka: [Great Synagogue, Dohány utcai zsinagóga], is: synagogue, area: Jewish Quarter, at: [47.4959, 19.0606], fame: 4, minutes: 80, tags: [religion, history, architecture], setting: mixed, price: 3, hours: "Su-Th 10:00-16:00; Mar-Oct Su-Th 10:00-18:00; Fr 10:00-14:00; Jan 1,Mar 15,Dec 24,Dec 25 off",
      why: "Europe's largest synagogue", about: "A Moorish-style hall for 3,000, with a museum and the graves of those who died in the ghetto.", tip: "A guided tour is included. It closes on Jewish holidays." }
  - { name: Heroes' Square, aka: [Hősök tere], is: square, area: City Park, at: [47.5149, 19.0778], fame: 4, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Seven chieftains on horseback", about: "A column and two colonnades of kings mark a thousand years since the Magyars arrived." }
  - { name: Szimpla Kert, aka: [Szimpla, Ruin bars], is: nightlife, area: Jewish Quarter, at: [47.4970, 19.0633], fame: 4, minutes: 80, tags: [nightlife, art], setting: mixed, price: 1, hours: "15:00-03:00; Dec 24 off", best: evening, kids: no,
      why: "The first of the ruin bars", about: "A condemned building filled with junk, plants and a sawn-open Trabant." }
  - { name: Shoes on the Danube Bank, aka: [Cipők a Duna-parton], is: landmark, area: Lipótváros, at: [47.5039, 19.0448], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Sixty pairs of iron shoes", about: "They stand where Arrow Cross militiamen shot Jews into the river in the winter of 1944." }
  - { name: Gellért Hill and the Citadel, aka: [Citadella, Liberty Statue, Gellért Hill], is: viewpoint, area: Gellért Hill, at: [47.4868, 19.0480], fame: 4, minutes: 80, tags: [views, nature, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: hard,
      why: "The whole curve of the river", about: "Wooded paths climb to a Habsburg fort and a bronze woman holding up a palm leaf.", tip: "Bus 27 from Móricz Zsigmond körtér does most of the climb." }
  - { name: House of Terror, aka: [Terror Háza], is: museum, area: Andrássy Avenue, at: [47.5069, 19.0651], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Nov 1,Dec 24-Dec 26 off", kids: no,
      why: "Cells used by two dictatorships", about: "A theatrical display in the headquarters of the fascist party and then the communist secret police.", tip: "Little is labelled in English, so take the audio guide." }
  - { name: Hungarian State Opera, aka: [Magyar Állami Operaház, Hungarian State Opera House], is: landmark, area: Andrássy Avenue, at: [47.5026, 19.0584], fame: 4, minutes: 65, tags: [architecture, music], setting: indoor, price: 3, hours: "13:20-14:35,14:50-16:05,16:20-17:35; Jan 1,Dec 24-Dec 26,Dec 31 off", book: advised,
      why: "A gilded house tour that ends in song", about: "Miklós Ybl's theatre of 1884 was required to be smaller than Vienna's, but not plainer.", tip: "English tours usually start at 13:30, 15:00 and 16:30." }
  - { name: Vajdahunyad Castle, aka: [Vajdahunyad vára], is: castle, area: City Park, at: [47.5152, 19.0821], fame: 3, minutes: 40, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A sampler of Hungarian buildings", about: "An exhibition mock-up so well liked that it was redone in stone, beside a lake that becomes a winter ice rink." }
  - { name: Margaret Island park, aka: [Margaret Island, Margitsziget], is: park, area: Margaret Island, at: [47.5260, 19.0465], fame: 3, minutes: 110, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pedal carts, roses and convent ruins", about: "Lawns and old plane trees stretch for 2.5 km, from a musical fountain to a Japanese garden." }
  - { name: Hungarian National Gallery, aka: [Magyar Nemzeti Galéria], is: gallery, area: Castle Hill, at: [47.4963, 19.0399], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24,Dec 25 off", kids: dull,
      why: "Winged altars, Munkácsy and Csontváry", about: "The country's own painting and sculpture, in the central wings of the palace." }
  - { name: Museum of Fine Arts, aka: [Szépművészeti Múzeum], is: gallery, area: City Park, at: [47.5160, 19.0766], fame: 3, minutes: 130, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24,Dec 25 off",
      why: "Raphael, El Greco and a painted hall", about: "The Esterházy princes' old masters, with Egyptian rooms downstairs." }
  - { name: Hospital in the Rock, aka: [Sziklakórház], is: museum, area: Castle Hill, at: [47.5006, 19.0316], fame: 3, minutes: 70, tags: [history, science], setting: indoor, price: 3, hours: "10:00-19:00; Jan 1,Nov 1,Dec 24,Dec 25,Dec 31 off", kids: no,
      why: "A siege hospital in the castle caves", about: "Wards used in 1945 and 1956, then fitted out as a nuclear bunker, are shown on hourly tours." }
  - { name: Rudas Baths, aka: [Rudas gyógyfürdő], is: spa, area: Gellért Hill, at: [47.4892, 19.0478], fame: 3, minutes: 135, tags: [wellness, history, views], setting: mixed, price: 3, hours: "11:00-20:00; Dec 24,Dec 31 off", kids: no,
      why: "An Ottoman dome and a rooftop tub", about: "The octagonal pool has been in use since the 16th century.", tip: "The Turkish section is single-sex for much of the week and mixed at weekends." }
  - { name: Hungarian National Museum, aka: [Magyar Nemzeti Múzeum], is: museum, area: Palace District, at: [47.4912, 19.0625], fame: 3, minutes: 115, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24,Dec 25 off",
      why: "A coronation mantle sewn in 1031", about: "The nation's story up to 1990, behind the steps where crowds gathered in the revolution of 1848." }
  - { name: Castle District streets, aka: [Úri utca, Tóth Árpád sétány], is: quarter, area: Castle Hill, at: [47.5025, 19.0305], fame: 3, minutes: 50, tags: [architecture, history, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Gothic doorways in baroque houses", about: "Quiet lanes lead to a lone church tower and a rampart walk facing the hills." }
  - { name: Buda Castle Funicular, aka: [Budavári Sikló, Budapest Castle Hill Funicular], is: ride, area: Castle Hill, at: [47.4979, 19.0399], fame: 3, minutes: 20, tags: [views, history], setting: mixed, price: 2, hours: "Tu-Su 08:00-22:00", kids: great,
      why: "Stepped wooden cars up the cliff", about: "A ride of under two minutes from the end of the Chain Bridge, first opened in 1870." }
  - { name: Liberty Square, aka: [Szabadság tér], is: square, area: Lipótváros, at: [47.5040, 19.0504], fame: 3, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Monuments that argue with each other", about: "A Soviet obelisk, Ronald Reagan and a disputed war memorial, near Lechner's tiled Postal Savings Bank." }
  - { name: Andrássy Avenue walk, aka: [Andrássy út], is: quarter, area: Andrássy Avenue, at: [47.5052, 19.0630], fame: 3, minutes: 50, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Mansions above a metro of 1896", about: "Apartment palaces give way to villas on the way to the park, with the little yellow M1 just below the pavement." }
  - { name: House of Music Hungary, aka: [Magyar Zene Háza, House of Music], is: museum, area: City Park, at: [47.5133, 19.0823], fame: 3, minutes: 105, tags: [music, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24,Dec 25 off", kids: great, book: advised,
      why: "Headphones that follow you through time", about: "An interactive history of music under a perforated roof that trees grow through." }
  - { name: Váci Street and Vörösmarty Square, aka: [Váci utca, Vörösmarty tér], is: quarter, area: Belváros, at: [47.4960, 19.0510], fame: 3, minutes: 40, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Pest's old shopping promenade", about: "A pedestrian street of chains and souvenirs, starting from the site of the main Christmas market.", tip: "Eat elsewhere, as menus here are priced for passers-by." }
  - { name: Memento Park, aka: [Szoborpark], is: museum, area: Budatétény, at: [47.4264, 18.9990], fame: 3, minutes: 75, tags: [history, art], setting: outdoor, price: 1, hours: "10:00-16:00; May-Oct 10:00-18:00", daylight: true,
      why: "Where the communist statues went", about: "About forty Lenins, soldiers and workers stand in a field, with a copy of Stalin's boots." }
  - { name: Children's Railway, aka: [Gyermekvasút], is: ride, area: Buda Hills, at: [47.4945, 18.9765], fame: 3, minutes: 80, tags: [nature, local-life], setting: mixed, price: 1, hours: "Tu-Su 09:00-16:00; May-Aug 09:00-18:00; Dec 24 off", kids: great, daylight: true,
      why: "Signalled and ticketed by ten-year-olds", about: "A narrow-gauge line begun by the Young Pioneers runs 11 km through the woods from Széchenyihegy.", tip: "Trams return to town from Hűvösvölgy, at the far end." }
  - { name: Elizabeth Lookout, aka: [Erzsébet-kilátó, János Hill], is: viewpoint, area: Buda Hills, at: [47.5182, 18.9592], fame: 2, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "08:00-20:00", effort: moderate, daylight: true,
      why: "The city's highest point, at 527 metres", about: "A tiered white tower on János Hill, a short steep walk from the top of the chairlift." }
  - { name: Zugliget Chairlift, aka: [Libegő], is: ride, area: Buda Hills, at: [47.5167, 18.9745], fame: 2, minutes: 30, tags: [views, nature], setting: outdoor, price: 1, hours: "Tu-Su 10:00-15:30; May-Aug Tu-Su 10:00-19:00", kids: great, daylight: true,
      why: "Float over back gardens into forest", about: "Open two-seat chairs take a quarter of an hour to climb János Hill." }
  - { name: Budapest Zoo, aka: [Fővárosi Állat- és Növénykert, Budapest Zoo and Botanical Garden], is: zoo, area: City Park, at: [47.5180, 19.0780], fame: 3, minutes: 165, tags: [animals, architecture], setting: outdoor, price: 2, hours: "09:00-16:00; Apr-Sep 09:00-17:30; Dec 24,Dec 31 09:00-13:00", kids: great,
      why: "An elephant house with tiled domes", about: "A compact zoo of 1866, whose art nouveau buildings draw as many looks as the animals." }
  - { name: Museum of Ethnography, aka: [Néprajzi Múzeum], is: museum, area: City Park, at: [47.5118, 19.0812], fame: 2, minutes: 100, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24,Dec 25 off",
      why: "Folk art below a roof you can climb", about: "Painted furniture, costumes and thousands of pots under two grassy ramps." }
  - { name: Liszt Academy, aka: [Zeneakadémia, Franz Liszt Academy of Music], is: show, area: Andrássy Avenue, at: [47.5031, 19.0643], fame: 2, minutes: 130, tags: [music, architecture], setting: indoor, price: 2, hours: "Tu-Su 19:15-21:40; Jul 1-Sep 15,Dec 24-Jan 2 off", best: evening, kids: dull, book: required,
      why: "A concert under gilded laurel leaves", about: "The conservatoire's art nouveau hall hosts orchestras and recitals on most nights in term." }
  - { name: Castle Garden Bazaar, aka: [Várkert Bazár], is: garden, area: Castle Hill, at: [47.4945, 19.0420], fame: 2, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "07:00-22:00",
      why: "The easy way up to the palace", about: "Restored riverside arcades and ramps, with a free escalator and lifts behind." }
  - { name: Cave Church, aka: [Sziklatemplom, Gellért Hill Cave], is: church, area: Gellért Hill, at: [47.4848, 19.0522], fame: 2, minutes: 25, tags: [religion, history], setting: indoor, price: 1, hours: "Mo-Sa 09:30-16:30",
      why: "A chapel walled up for forty years", about: "Pauline monks worship in a hollow of the hill that the communists sealed with concrete." }
  - { name: Liberty Bridge, aka: [Szabadság híd], is: viewpoint, area: Gellért Hill, at: [47.4857, 19.0549], fame: 3, minutes: 20, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Green ironwork and yellow trams", about: "The shortest of the central bridges, topped by mythical birds, leads straight to the market hall." }
  - { name: Gozsdu Courtyard, aka: [Gozsdu udvar], is: nightlife, area: Jewish Quarter, at: [47.4987, 19.0590], fame: 2, minutes: 60, tags: [nightlife, food], setting: mixed, price: 2, hours: "17:00-02:00", best: evening, kids: no,
      why: "Six courtyards of bars, end to end", about: "A passage through a block of 1901 between Király and Dob streets." }
  - { name: Rumbach Street Synagogue, aka: [Rumbach utcai zsinagóga], is: synagogue, area: Jewish Quarter, at: [47.4978, 19.0588], fame: 2, minutes: 35, tags: [architecture, religion], setting: indoor, price: 1, hours: "Su-Th 10:00-16:00; Fr 10:00-14:00; Jan 1,Dec 24,Dec 25 off",
      why: "Otto Wagner's red and blue octagon", about: "An early work by the Viennese architect, restored after sixty years of neglect." }
  - { name: Holocaust Memorial Center, aka: [Holokauszt Emlékközpont], is: museum, area: Palace District, at: [47.4832, 19.0722], fame: 2, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24-Dec 26 off", kids: no,
      why: "How half a million were sent to die", about: "A sober account of the persecution of Hungary's Jews and Roma, ending in a synagogue." }
  - { name: Szabó Ervin Library, aka: [Metropolitan Ervin Szabó Library, Wenckheim Palace], is: landmark, area: Palace District, at: [47.4895, 19.0645], fame: 2, minutes: 35, tags: [architecture], setting: indoor, price: 1, hours: "Mo-Fr 10:00-20:00; Sa 10:00-16:00; Jul 1-Aug 20 off; Mar 15,May 1,Oct 23,Nov 1,Dec 24-Jan 1 off", kids: dull,
      why: "Students revising in a count's ballroom", about: "A public library has kept the chandeliers and spiral stairs of the palace on its fourth floor." }
  - { name: Lukács Baths, aka: [Szent Lukács gyógyfürdő], is: spa, area: Víziváros, at: [47.5180, 19.0370], fame: 2, minutes: 130, tags: [wellness, local-life], setting: mixed, price: 2, hours: "08:00-19:00; Dec 24,Dec 25,Dec 31,Jan 1 off", kids: no,
      why: "The baths that locals use", about: "Marble plaques from grateful patients line a courtyard of plane trees.", tip: "The swimming pools require a cap." }
  - { name: Tomb of Gül Baba, aka: [Gül Baba türbéje], is: landmark, area: Víziváros, at: [47.5159, 19.0348], fame: 2, minutes: 35, tags: [history, religion, views], setting: mixed, price: 0, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24-Dec 26 off", effort: moderate,
      why: "A dervish's shrine among roses", about: "An Ottoman tomb of the 1540s, beside one of the steepest cobbled streets in town." }
  - { name: Aquincum, aka: [Aquincum Museum], is: ruins, area: Óbuda, at: [47.5640, 19.0495], fame: 2, minutes: 100, tags: [history], setting: mixed, price: 1, hours: "Apr-Oct Tu-Su 10:00-18:00", kids: great,
      why: "A Roman frontier town and its organ", about: "Streets, baths and shop foundations, with a museum holding the remains of a third-century instrument." }
  - { name: Pál-völgyi Cave, aka: [Pálvölgyi-barlang], is: nature, area: Óbuda, at: [47.5328, 19.0162], fame: 2, minutes: 70, tags: [nature, adventure], setting: indoor, price: 1, hours: "Tu-Su 10:00-16:00; Dec 24-Jan 1 off", daylight: false, effort: hard, kids: great, book: advised,
      why: "Dripstones under the suburbs", about: "A guided walk with 400 steps and a ladder through part of Hungary's longest cave system.", tip: "It is 11 degrees inside, and under-fives cannot go." }
  - { name: Óbuda Main Square, aka: [Fő tér], is: square, area: Óbuda, at: [47.5411, 19.0455], fame: 1, minutes: 30, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Bronze women waiting with umbrellas", about: "A cobbled fragment of the small town that merged with Buda and Pest in 1873." }
  - { name: Vasarely Museum, aka: [Vasarely Múzeum], is: gallery, area: Óbuda, at: [47.5398, 19.0463], fame: 1, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Fr-Su 10:00-17:30; Dec 24-Jan 1 off",
      why: "Op art that bulges off the wall", about: "Hundreds of works given by the Hungarian-born artist, in a wing of the Zichy mansion." }
  - { name: Budapest History Museum, aka: [Vármúzeum, Castle Museum], is: museum, area: Castle Hill, at: [47.4947, 19.0400], fame: 2, minutes: 85, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 24-Dec 26 off",
      why: "What is left of the medieval palace", about: "Stairs lead down to a Gothic hall, a royal chapel and statues dug up in 1974." }
  - { name: Budapest Pinball Museum, aka: [Flippermúzeum], is: activity, area: Lipótváros, at: [47.5168, 19.0522], fame: 2, minutes: 100, tags: [science, history], setting: indoor, price: 2, hours: "We-Fr 16:00-23:00; Sa 14:00-23:00; Su 10:00-21:00; Dec 24,Dec 25,Dec 31,Jan 1 off", kids: great,
      why: "Over a hundred tables on free play", about: "A cellar of working machines, some going back to the 1940s." }
  - { name: Budapest Eye, aka: [Ferris Wheel of Budapest], is: ride, area: Belváros, at: [47.4984, 19.0522], fame: 2, minutes: 25, tags: [views], setting: outdoor, price: 2, hours: "11:00-22:00", kids: great,
      why: "A few turns above Erzsébet Square", about: "A 65-metre wheel with a close view of the basilica's dome." }
  - { name: Párisi Udvar, aka: [Paris Court, Brudern House], is: landmark, area: Belváros, at: [47.4932, 19.0550], fame: 2, minutes: 20, tags: [architecture], setting: indoor, price: 0, hours: "09:00-21:00",
      why: "A Moorish-Gothic arcade in glass", about: "A savings bank's shopping passage of 1913 now serves as a hotel lobby and café." }
  - { name: Inner City Parish Church, aka: [Belvárosi plébániatemplom], is: church, area: Belváros, at: [47.4922, 19.0522], fame: 2, minutes: 30, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:30; Su 13:30-16:30",
      why: "Roman walls below, a mihrab behind", about: "Pest's oldest building shows every layer of the city's past, hard against Elisabeth Bridge." }
  - { name: Danube Promenade, aka: [Dunakorzó, Little Princess], is: viewpoint, area: Belváros, at: [47.4960, 19.0482], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The lit castle across the water", about: "A walk beside the tram rails between two bridges, past the Vigadó concert hall." }
  - { name: Batthyány Square, aka: [Batthyány tér], is: viewpoint, area: Víziváros, at: [47.5065, 19.0390], fame: 2, minutes: 25, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Parliament seen square on", about: "The quay in front of baroque St Anne's is the place to watch the lights come on opposite." }
  - { name: Liszt Memorial Museum, aka: [Liszt Ferenc Emlékmúzeum], is: museum, area: Andrássy Avenue, at: [47.5072, 19.0668], fame: 1, minutes: 40, tags: [music, history], setting: indoor, price: 1, hours: "Mo-Fr 10:00-18:00; Sa 09:00-17:00; Mar 15,May 1,Aug 20,Oct 23,Nov 1,Dec 24-Jan 1 off", kids: dull,
      why: "The composer's pianos in his last flat", about: "Three rooms of the old academy, where recitals are often given on Saturday mornings." }
  - { name: Robert Capa Center, aka: [Capa Központ, Robert Capa Contemporary Photography Center], is: gallery, area: Andrássy Avenue, at: [47.5025, 19.0620], fame: 2, minutes: 65, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Fr 14:00-18:00; Sa,Su 11:00-18:00; Dec 24-Jan 1 off", kids: dull,
      why: "Five wars through one man's lens", about: "Prints by the Budapest-born photojournalist, alongside current Hungarian work." }
  - { name: Fiume Road Cemetery, aka: [Kerepesi Cemetery, Fiumei úti sírkert], is: park, area: Palace District, at: [47.4955, 19.0855], fame: 2, minutes: 70, tags: [history, art, nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Statesmen's mausoleums among old trees", about: "The national burial ground, with mosaic arcades and a pantheon of the labour movement." }
  - { name: House of Unicum, aka: [Zwack Unicum Museum, Unicum Ház], is: museum, area: Palace District, at: [47.4760, 19.0700], fame: 2, minutes: 80, tags: [food, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Mar 15,May 1,Aug 20,Oct 23,Nov 1,Dec 24-Jan 1 off", kids: no,
      why: "The national bitters, from the barrel", about: "The Zwack family's distillery tells how the recipe was smuggled abroad and brought home." }
  - { name: Füvészkert, aka: [ELTE Botanical Garden], is: garden, area: Palace District, at: [47.4840, 19.0845], fame: 1, minutes: 60, tags: [nature], setting: mixed, price: 1, hours: "09:00-16:00; Dec 24-Jan 1 off",
      why: "Giant water lilies and old ginkgos", about: "The university's small garden, known to every Hungarian child from The Paul Street Boys." }
  - { name: Palatinus Baths, aka: [Palatinus strand], is: spa, area: Margaret Island, at: [47.5290, 19.0470], fame: 2, minutes: 180, tags: [wellness, sport], setting: outdoor, price: 2, hours: "Jun-Aug 09:00-19:00", kids: great,
      why: "The baths to take children to", about: "A big island lido with slides, a wave pool and lawns." }
  - { name: A38 Ship, aka: [A38 Hajó, A38], is: nightlife, area: Gellért Hill, at: [47.4767, 19.0630], fame: 1, minutes: 130, tags: [music, nightlife], setting: mixed, price: 2, hours: "We-Sa 19:00-24:00; Dec 24-Dec 26 off", best: evening, kids: no, book: advised,
      why: "Gigs in the hold of a stone carrier", about: "A Ukrainian barge moored by Petőfi Bridge puts on rock, jazz and electronic music." }
  - { name: Hungarian Money Museum, aka: [Pénzmúzeum], is: museum, area: Víziváros, at: [47.5063, 19.0235], fame: 1, minutes: 80, tags: [science, history], setting: indoor, price: 0, hours: "We-Su 10:00-17:00; Mar 15,May 1,Aug 20,Oct 23,Nov 1,Dec 24-Jan 1 off", kids: great, book: required,
      why: "Lift a gold bar and print a banknote", about: "Games about money fill a turreted postal building above Széll Kálmán tér." }
  - { name: City Park playground, aka: [Nagyjátszótér, Városliget main playground], is: park, area: City Park, at: [47.5110, 19.0895], fame: 1, minutes: 65, tags: [nature, adventure], setting: outdoor, price: 0, hours: "09:00-16:00; Apr-Sep 09:00-19:00", kids: great,
      why: "A climbing frame shaped like a balloon", about: "A large fenced play area with zip wires and water channels, in the park's south-east corner." }
  - { name: György Ráth Villa, aka: [Ráth György-villa], is: museum, area: City Park, at: [47.5085, 19.0745], fame: 1, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "We-Su 10:00-18:00; Dec 24-Jan 1 off", kids: dull,
      why: "Zsolnay and Tiffany in furnished rooms", about: "The applied arts museum shows its art nouveau in the home of its first director." }
eateries:
  - { name: New York Café, aka: [New York Kávéház], area: Jewish Quarter, at: [47.4986, 19.0705], cuisine: [cafe], price: 4, serves: [breakfast, snack], hours: "08:00-22:00",
      why: "Dear coffee under a riot of gilt", tip: "The queue is shortest before nine." }
  - { name: Gerbeaud, aka: [Café Gerbeaud], area: Belváros, at: [47.4970, 19.0504], cuisine: [cafe, dessert], price: 3, serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-20:00",
      why: "Walnut and apricot slices since 1858" }
  - { name: Centrál Kávéház, aka: [Central Café], area: Belváros, at: [47.4916, 19.0570], cuisine: [cafe, hungarian], price: 3, serves: [breakfast, lunch, dinner], hours: "09:00-22:00",
      why: "The editors' coffee house of 1887" }
  - { name: Menza, area: Andrássy Avenue, at: [47.5040, 19.0630], cuisine: [hungarian], price: 2, serves: [lunch, dinner], hours: "11:30-23:00", book: advised,
      why: "Paprikash in a 1970s-style canteen" }
  - { name: Hungarikum Bisztró, area: Lipótváros, at: [47.5033, 19.0478], cuisine: [hungarian], price: 2, serves: [lunch, dinner], hours: "12:00-14:30,18:00-22:00", book: required,
      why: "Duck leg and cabbage near Parliament" }
  - { name: Borkonyha, aka: [Borkonyha Winekitchen], area: Lipótváros, at: [47.4996, 19.0524], cuisine: [hungarian, fine-dining], price: 4, serves: [dinner], hours: "Mo-Sa 18:00-23:00", book: required, kids: no,
      why: "Duck liver and 200 Hungarian wines" }
  - { name: Rosenstein, area: Palace District, at: [47.4985, 19.0850], cuisine: [hungarian, jewish], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-22:00", book: advised,
      why: "A family's cholent and goose, by Keleti" }
  - { name: Mazel Tov, area: Jewish Quarter, at: [47.5002, 19.0656], cuisine: [middle-eastern], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian, vegan], hours: "12:00-23:00", book: advised,
      why: "Falafel in a plant-hung courtyard" }
  - { name: Gettó Gulyás, area: Jewish Quarter, at: [47.4975, 19.0622], cuisine: [hungarian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "A menu devoted to paprika stews" }
  - { name: Frici Papa, aka: [Frici Papa Kifőzdéje], area: Jewish Quarter, at: [47.5022, 19.0640], cuisine: [hungarian], price: 1, serves: [lunch, dinner], hours: "Tu-Sa 11:00-21:00",
      why: "Plain, cheap home cooking" }
  - { name: Retro Lángos, area: Lipótváros, at: [47.5035, 19.0547], cuisine: [street-food, hungarian], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "11:00-21:00", kids: great,
      why: "Fried to order, with many toppings" }
  - { name: Belvárosi Disznótoros, area: Belváros, at: [47.4910, 19.0575], cuisine: [hungarian, grill], price: 1, serves: [lunch], hours: "Mo-Sa 11:00-18:00",
      why: "Sausage and pickles, butcher-style" }
  - { name: Napfényes, aka: [Napfényes Étterem], area: Belváros, at: [47.4925, 19.0555], cuisine: [vegan, hungarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:00",
      why: "Stuffed cabbage, made vegan" }
  - { name: Gundel, area: City Park, at: [47.5172, 19.0768], cuisine: [hungarian], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "The birthplace of the Gundel pancake" }
  - { name: Pest-Buda Bistro, area: Castle Hill, at: [47.5029, 19.0322], cuisine: [hungarian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Checked cloths in an old castle inn" }
  - { name: Hadik, aka: [Hadik Kávéház], area: Gellért Hill, at: [47.4797, 19.0503], cuisine: [cafe, hungarian], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-23:00",
      why: "Buda's literary café, in bare brick" }
  - { name: Kéhli, aka: [Kéhli Vendéglő], area: Óbuda, at: [47.5378, 19.0440], cuisine: [hungarian], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-21:30",
      why: "Marrow bones as Gyula Krúdy ate them" }
  - { name: Pozsonyi Kisvendéglő, area: Lipótváros, at: [47.5168, 19.0503], cuisine: [hungarian], price: 1, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "Huge bowls of bean soup in booths" }
dayTrips:
  - name: Szentendre
    at: [47.6675, 19.0760]
    by: train
    minutes: 60
    how: "The H5 suburban train from Batthyány tér takes 40 minutes and needs an extension ticket beyond the city boundary."
    about: "A small riverside town built by Serbian refugees and later adopted by painters."
    sights:
      - { name: Szentendre old town, aka: [Szentendre], is: quarter, at: [47.6676, 19.0762], fame: 4, minutes: 100, tags: [architecture, art, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Orthodox spires and cobbled alleys", about: "Merchants' houses surround a triangular square, a block from the Danube promenade." }
      - { name: Skanzen, aka: [Hungarian Open Air Museum, Szentendrei Skanzen], is: museum, at: [47.6925, 19.0470], fame: 3, minutes: 180, tags: [history, architecture, animals], setting: outdoor, price: 2, hours: "Apr-Oct Tu-Su 10:00-17:00", kids: great, effort: moderate,
          why: "Whole villages moved to one valley", about: "Farms, mills and churches from each region, linked by a 1930s railcar." }
      - { name: Margit Kovács Museum, aka: [Kovács Margit Kerámiamúzeum], is: gallery, at: [47.6673, 19.0770], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Th-Su 10:00-17:00; Dec 24-Jan 1 off",
          why: "Clay figures of brides and mourners", about: "The life's work of a much-loved ceramicist, in an old salt house." }
  - name: Visegrád
    aka: [Danube Bend]
    at: [47.7860, 18.9700]
    by: train
    minutes: 85
    around: taxi
    how: "Take a train from Nyugati to Nagymaros-Visegrád and cross on the hourly ferry."
    about: "A medieval royal seat where the Danube turns south between forested hills."
    sights:
      - { name: Visegrád Citadel, aka: [Fellegvár], is: castle, at: [47.7939, 18.9806], fame: 4, minutes: 95, tags: [history, views], setting: outdoor, price: 1, hours: "Sa,Su 10:00-15:00; Mar-Oct 09:00-17:00", kids: great, effort: moderate, daylight: true,
          why: "The Danube Bend from a crag", about: "Built after the Mongol invasion, it guarded the Hungarian crown for two centuries." }
      - { name: Visegrád Royal Palace, aka: [Visegrádi királyi palota], is: ruins, at: [47.7920, 18.9738], fame: 3, minutes: 65, tags: [history, architecture], setting: mixed, price: 1, hours: "Mar-Oct Tu-Su 09:00-17:00",
          why: "King Matthias's red marble fountains", about: "A Renaissance summer residence, dug out of the hillside from 1934 and partly rebuilt." }
      - { name: Nagymaros riverside, aka: [Nagymaros], is: viewpoint, at: [47.7885, 18.9620], fame: 2, minutes: 35, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "The castle from the opposite shore", about: "A shingle bank with summer kiosks, where you wait for the ferry." }
    eateries:
      - { name: Renaissance Restaurant, at: [47.7905, 18.9715], cuisine: [hungarian], price: 3, serves: [lunch], hours: "12:00-18:00", kids: great,
          why: "Venison soup and paper crowns" }
  - name: Gödöllő
    at: [47.5965, 19.3500]
    by: train
    minutes: 55
    how: "Trains from Keleti take about half an hour, and the palace is a ten-minute walk from the station."
    about: "The country town where Empress Elisabeth escaped the Viennese court."
    sights:
      - { name: Royal Palace of Gödöllő, aka: [Gödöllői Királyi Kastély, Gödöllő Palace], is: palace, at: [47.5960, 19.3475], fame: 3, minutes: 100, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-16:00; Apr-Oct 10:00-17:00; Jan 8-Feb 5,Dec 24,Dec 25 off",
          why: "Sisi's rooms, hung in violet silk", about: "A baroque mansion restored after decades as a Soviet barracks and old people's home." }
      - { name: Gödöllő palace park, aka: [Felső park], is: park, at: [47.5945, 19.3440], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
          why: "Chestnut walks where the queen rode", about: "An English-style park with a pavilion of royal portraits on a mound." }
